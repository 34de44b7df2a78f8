import type { IntegerRange } from './numericTypes';
import { acceptInput, type ParseResult, rejectInput } from './parseResult';

/** The Unicode minus, and the dashes that keyboards and word processors substitute for it. */
const MINUS_SIGNS = /[\u2212\u2010-\u2013\uff0d]/g;
const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const INTEGER_PATTERN = /^([+-]?)(\d+)([.,]0*)?$/;
const NONZERO_MANTISSA_PATTERN = /^[^e]*[1-9]/i;
/** One separator followed by three digits: a decimal, or an integer with two digit groups. */
const AMBIGUOUS_PATTERN = /^([+-]?[1-9]\d{0,2})([.,])(\d{3})$/;
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}([.,'’\s]\d{2,3})*[.,'’\s]\d{3}([.,]\d+)?$/;
/** Bounds the cost of `BigInt`, which is quadratic. */
const MAX_INTEGER_TEXT_LENGTH = 100;

const UNDERFLOW_MESSAGE = 'This number is too close to zero';

function normalizeText(text: string): string {
  return text.trim().replace(MINUS_SIGNS, '-');
}

/** Returns the message for a `text` that has two readings in a locale with `groupingSeparator`. */
function findAmbiguity(text: string, groupingSeparator: string): string | null {
  const [, integerDigits, separator, trailingDigits] = AMBIGUOUS_PATTERN.exec(text) ?? [];
  if (separator !== groupingSeparator) return null;
  const shortestDecimal = String(Number(`${integerDigits}.${trailingDigits}`));
  const decimal = AMBIGUOUS_PATTERN.test(shortestDecimal) ? `${shortestDecimal}0` : shortestDecimal;
  return `${text} can be read in two ways. Enter ${integerDigits}${trailingDigits} or ${decimal.replace('.', separator)}`;
}

/**
 * Parses a finite Double with a decimal point or a decimal comma. Rejects a `text` that is also an
 * integer grouped by `groupingSeparator`, the digit grouping separator of the device's locale.
 */
export function parseDecimal(text: string, groupingSeparator: string): ParseResult<number> {
  const normalizedText = normalizeText(text);
  const ambiguityMessage = findAmbiguity(normalizedText, groupingSeparator);
  if (ambiguityMessage !== null) return rejectInput(ambiguityMessage);
  if (!DECIMAL_PATTERN.test(normalizedText)) {
    return rejectInput(
      GROUPED_PATTERN.test(normalizedText)
        ? 'Enter the number without thousands separators'
        : 'Enter a number, such as 12.5',
    );
  }
  const value = Number(normalizedText.replace(',', '.'));
  if (!Number.isFinite(value)) return rejectInput('This number is too large');
  if (value !== 0) return acceptInput(value);
  // The literal replaces negative zero, which would be displayed as 0 but written with a sign bit.
  return NONZERO_MANTISSA_PATTERN.test(normalizedText)
    ? rejectInput(UNDERFLOW_MESSAGE)
    : acceptInput(0);
}

/** Like `parseDecimal`, and rounds the value to the nearest Float. */
export function parseSinglePrecision(text: string, groupingSeparator: string): ParseResult<number> {
  const result = parseDecimal(text, groupingSeparator);
  if (!result.isValid) return result;
  const value = Math.fround(result.value);
  if (!Number.isFinite(value)) return rejectInput('Enter a number from −3.4e38 to 3.4e38');
  if (value === 0 && result.value !== 0) return rejectInput(UNDERFLOW_MESSAGE);
  return acceptInput(value);
}

/**
 * Parses an integer without passing through `number`. `1.000` and `1,000` are rejected in every
 * locale, because 1 is the less likely reading where a whole number is expected.
 */
export function parseInteger(text: string, { min, max }: IntegerRange): ParseResult<bigint> {
  const normalizedText = normalizeText(text);
  const rangeMessage = `Enter a whole number from ${min} to ${max}`.replace('-', '−');
  if (normalizedText.length > MAX_INTEGER_TEXT_LENGTH) return rejectInput(rangeMessage);
  if (GROUPED_PATTERN.test(normalizedText)) {
    return rejectInput('Enter a whole number without thousands separators');
  }
  const [, sign, digits] = INTEGER_PATTERN.exec(normalizedText) ?? [];
  if (digits === undefined) return rejectInput(rangeMessage);
  const value = sign === '-' ? -BigInt(digits) : BigInt(digits);
  return value >= min && value <= max ? acceptInput(value) : rejectInput(rangeMessage);
}
