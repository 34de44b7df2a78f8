import { parseDecimal, parseInteger, parseSinglePrecision } from './parseNumber';

const ENGLISH = ',';
const GERMAN = '.';
const INT16_RANGE = { min: -32768n, max: 32767n };

describe('parseDecimal', () => {
  it.each([
    ['1,5', ENGLISH, 1.5],
    ['1.5', GERMAN, 1.5],
    ['0,125', ENGLISH, 0.125],
    ['0.125', GERMAN, 0.125],
    ['1.500', ENGLISH, 1.5],
    ['1,500', GERMAN, 1.5],
    ['1234,567', ENGLISH, 1234.567],
    ['−2,5', ENGLISH, -2.5],
    [' +7 ', ENGLISH, 7],
    [',5', GERMAN, 0.5],
    ['1,5E-3', GERMAN, 0.0015],
    ['-0', ENGLISH, 0],
  ])('reads %j with the grouping separator %j as %d', (text, separator, value) => {
    expect(parseDecimal(text, separator)).toEqual({ isValid: true, value });
  });

  it.each([
    ['1,500', ENGLISH, '1,500 can be read in two ways. Enter 1500 or 1,5'],
    ['1.500', GERMAN, '1.500 can be read in two ways. Enter 1500 or 1.5'],
    ['-12,345', ENGLISH, '-12,345 can be read in two ways. Enter -12345 or -12,3450'],
  ])('offers both readings of %j with the grouping separator %j', (text, separator, message) => {
    expect(parseDecimal(text, separator)).toEqual({ isValid: false, message });
  });

  it.each(['1,234.5', '1.234,5', '1 500', '1\u202f500', "1'500", '1,00,000'])(
    'names the thousands separator in %j',
    (text) => {
      expect(parseDecimal(text, ENGLISH)).toMatchObject({
        message: 'Enter the number without thousands separators',
      });
    },
  );

  it.each(['', '-', '.', '0x10', '1e', 'NaN', 'Infinity', '12 rpm', '2²', '1e999', '1e-999'])(
    'rejects %j',
    (text) => {
      expect(parseDecimal(text, ENGLISH).isValid).toBe(false);
    },
  );
});

describe('parseSinglePrecision', () => {
  it('rounds to the Float that would be written', () => {
    expect(parseSinglePrecision('16777217', ENGLISH)).toEqual({ isValid: true, value: 16777216 });
  });

  it.each(['3.5e38', '-3.5e38', '1e-46'])('rejects %s, which no Float approximates', (text) => {
    expect(parseSinglePrecision(text, ENGLISH).isValid).toBe(false);
  });
});

describe('parseInteger', () => {
  it.each([
    ['−32768', -32768],
    ['+32767', 32767],
    ['010', 10],
    ['1200,0', 1200],
  ])('reads %j as %d', (text, value) => {
    expect(parseInteger(text, INT16_RANGE)).toEqual({ isValid: true, value: BigInt(value) });
  });

  it.each(['40000', '32768', '-32769', '1.5', '1e3', ''])('states the range for %j', (text) => {
    expect(parseInteger(text, INT16_RANGE)).toMatchObject({
      message: 'Enter a whole number from −32768 to 32767',
    });
  });

  it.each(['1,000', '1.000'])('reads %s as neither 1 nor 1000', (text) => {
    expect(parseInteger(text, INT16_RANGE)).toMatchObject({
      message: 'Enter a whole number without thousands separators',
    });
  });
});
