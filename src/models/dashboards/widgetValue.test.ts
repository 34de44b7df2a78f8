import { BuiltInType } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { evaluateAlarm, formatWidgetValue } from './widgetValue';
import { createDataValue } from '../../../tests/support/dashboardFixtures';

describe('formatWidgetValue', () => {
  it.each([
    ['Double', 85, '85.0'],
    ['Double', -0.04, '0.0'],
    ['Float', -12.46, '-12.5'],
    ['Double', NaN, 'NaN'],
    ['Int32', 148, '148'],
    ['UInt64', 9007199254740993n, '9007199254740993'],
    ['Boolean', true, 'Yes'],
    ['Boolean', false, 'No'],
    ['String', 'Lager', 'Lager'],
    ['Int16', [1, 2], '[1, 2]'],
  ])('formats the %s %p as %s', (typeName, value, expectedText) => {
    expect(formatWidgetValue({ builtInType: BuiltInType[typeName], value }, 1)).toBe(expectedText);
  });

  it('uses an exponent instead of truncating a long number', () => {
    expect(formatWidgetValue(createDataValue(-123_456_789_012), 1, 10)).toBe('-1.23e+11');
  });
});

describe('evaluateAlarm', () => {
  it('does not count a Float that equals its threshold as above it', () => {
    const dataValue = createDataValue(Math.fround(4.8), { builtInType: BuiltInType.Float });

    expect(evaluateAlarm('normal', dataValue, { highAlarm: 4.8 })).toBe('normal');
  });

  it('compares a 64-bit integer exactly', () => {
    const dataValue = createDataValue(2n ** 53n + 1n, { builtInType: BuiltInType.UInt64 });

    expect(evaluateAlarm('normal', dataValue, { highAlarm: 2 ** 53 })).toBe('high');
  });

  it('counts true as 1', () => {
    const dataValue = createDataValue(true, { builtInType: BuiltInType.Boolean });

    expect(evaluateAlarm('normal', dataValue, { highAlarm: 0 })).toBe('high');
  });

  it('keeps an alarm during a Bad status', () => {
    const dataValue = createDataValue(0, { statusCode: StatusCodes.BadSensorFailure });

    expect(evaluateAlarm('high', dataValue, { highAlarm: 80 })).toBe('high');
  });
});
