function isSequence(value: object): value is ArrayLike<unknown> {
  return Array.isArray(value) || ArrayBuffer.isView(value);
}

function areSequencesEqual(left: ArrayLike<unknown>, right: ArrayLike<unknown>): boolean {
  if (left.length !== right.length) return false;
  for (let index = 0; index < left.length; index++) {
    if (left[index] !== right[index] && !areValuesEqual(left[index], right[index])) return false;
  }
  return true;
}

/** Compares the `value` of two Variants of one built-in type by content. NaN equals NaN. */
export function areValuesEqual(left: unknown, right: unknown): boolean {
  if (typeof left !== 'object' || typeof right !== 'object' || left === null || right === null) {
    return Object.is(left, right);
  }
  if (isSequence(left) && isSequence(right)) return areSequencesEqual(left, right);
  return areSequencesEqual(Object.entries(left), Object.entries(right));
}
