import { BASE_SELECT_CLAUSES, CONDITION_SELECT_CLAUSES, createServerEvent } from './eventFields';
import { BuiltInType } from '../../builtInTypes';
import { StatusCodes } from '../../generated/StatusCodes';

const PUBLISH_TIME_MS = 5_000;
const NULL_FIELD = { builtInType: BuiltInType.Null, value: null };
const CONDITION_ID = { builtInType: BuiltInType.NodeId, value: 'ns=2;s=Alarm' };

/** Answers the select clauses from `fieldsByPath`, as a server does. */
function createEvent(fieldsByPath, missingField = NULL_FIELD) {
  const fields = [...BASE_SELECT_CLAUSES, ...CONDITION_SELECT_CLAUSES].map(({ browsePath }) => {
    const path = browsePath.map(({ name }) => name).join('/') || 'ConditionId';
    return fieldsByPath[path] ?? missingField;
  });
  return createServerEvent(fields, PUBLISH_TIME_MS);
}

it('selects ConditionId as the NodeId attribute of ConditionType with an empty path', () => {
  expect(CONDITION_SELECT_CLAUSES).toContainEqual({
    typeDefinitionId: 'i=2782',
    browsePath: [],
    attributeId: 1,
    indexRange: null,
  });
});

it.each([
  ['an earlier state', 'ns=2;i=9', 'ns=2;i=9'],
  ['the current state', 'i=0', null],
  ['the current state with a null Guid', 'g=00000000-0000-0000-0000-000000000000', null],
])('reports the branch of %s', (_description, branchId, expectedBranchId) => {
  const { condition } = createEvent({
    ConditionId: CONDITION_ID,
    BranchId: { builtInType: BuiltInType.NodeId, value: branchId },
  });

  expect(condition.branchId).toBe(expectedBranchId);
});

it('distinguishes an absent ConfirmedState from a false state', () => {
  const { condition } = createEvent({
    ConditionId: CONDITION_ID,
    'AckedState/Id': { builtInType: BuiltInType.Boolean, value: false },
  });

  expect(condition).toMatchObject({ acked: false, confirmed: null });
});

it('treats a field that holds a StatusCode as absent', () => {
  const refusedField = { builtInType: BuiltInType.StatusCode, value: StatusCodes.BadNotFound };

  expect(createEvent({}, refusedField)).toEqual({
    eventId: '',
    eventTypeId: 'i=2041',
    timeMs: PUBLISH_TIME_MS,
    sourceName: '',
    message: '',
    severity: 1,
    condition: null,
  });
});

it.each([
  [0, 1],
  [5_000, 1_000],
])('clamps the severity %d to %d', (value, expectedSeverity) => {
  const event = createEvent({ Severity: { builtInType: BuiltInType.UInt16, value } });

  expect(event.severity).toBe(expectedSeverity);
});
