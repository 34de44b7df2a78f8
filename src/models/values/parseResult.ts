/** The outcome of parsing typed input. `message` is shown to the user beside the input. */
export type ParseResult<Value> =
  { isValid: true; value: Value } | { isValid: false; message: string };

export function acceptInput<Value>(value: Value): ParseResult<Value> {
  return { isValid: true, value };
}

export function rejectInput(message: string): ParseResult<never> {
  return { isValid: false, message };
}
