/** Every decimal of up to 6 digits survives the conversion to a normal Float and back. */
const EXACT_DIGIT_COUNT = 6;
/** 9 digits identify every Float. */
const MAX_DIGIT_COUNT = 9;
const MIN_NORMAL_FLOAT = 2 ** -126;

/** Returns the shortest decimal that parses to the same Float: `0.1`, not `0.10000000149011612`. */
export function formatFloat(value: number): string {
  const minDigitCount = Math.abs(value) < MIN_NORMAL_FLOAT ? 1 : EXACT_DIGIT_COUNT;
  for (let digitCount = minDigitCount; digitCount < MAX_DIGIT_COUNT; digitCount++) {
    const roundedValue = Number(value.toPrecision(digitCount));
    if (Math.fround(roundedValue) === value) return String(roundedValue);
  }
  return String(Number(value.toPrecision(MAX_DIGIT_COUNT)));
}
