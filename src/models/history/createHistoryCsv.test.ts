import Papa from 'papaparse';

import { createHistoryCsv } from './createHistoryCsv';
import { createHistoryResult } from '../../../tests/support/historyFixtures';

function parseFirstRow(result) {
  return Papa.parse<Record<string, string>>(createHistoryCsv(result), { header: true }).data[0];
}

it('writes a byte-order mark, a header and one row for each value, without Bad values', () => {
  expect(createHistoryCsv(createHistoryResult('Double', [4.18, null])).split('\r\n')).toEqual([
    '\ufeffTimestamp,Variable,Value,Unit,Status',
    '2026-01-15T08:00:00.000Z,Temperature,4.18,°C,Good',
    '2026-01-15T08:00:01.000Z,Temperature,,°C,BadSensorFailure',
  ]);
});

it.each([
  ['Double', '-12.5', -12.5],
  ['Float', '-0.1', Math.fround(-0.1)],
  ['Int64', '-9223372036854775807', -9_223_372_036_854_775_807n],
  ['Double', "'-Infinity", -Infinity],
  ['Boolean', 'false', false],
  ['String', 'Still, "500"\nml', 'Still, "500"\nml'],
] as const)('writes a %s as %p', (typeName, expectedText, value) => {
  expect(parseFirstRow(createHistoryResult(typeName, [value])).Value).toBe(expectedText);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t1', ' =1', '=1+1\nsecond line'])(
  'keeps the text %j from becoming a formula',
  (text) => {
    expect(parseFirstRow(createHistoryResult('String', [text])).Value).toBe(`'${text}`);
  },
);

it.each([
  ['x;=1+1', "x;'=1+1"],
  ['x\t@SUM(A1)', "x\t'@SUM(A1)"],
  ['x\n +1;-2', "x\n' +1;'-2"],
  ['x;"=1+1"', `x;'"=1+1"`],
  ['a=1; b=2', 'a=1; b=2'],
])(
  'keeps the parts of %j from becoming formulas when a spreadsheet splits it',
  (text, expectedText) => {
    expect(parseFirstRow(createHistoryResult('String', [text])).Value).toBe(expectedText);
  },
);

it('keeps a variable name from becoming a formula', () => {
  const result = createHistoryResult('Double', [1], { variableName: '=A1+B2-M3' });

  expect(parseFirstRow(result).Variable).toBe("'=A1+B2-M3");
});
