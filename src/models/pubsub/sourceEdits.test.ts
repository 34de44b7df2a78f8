import { UserError } from '@/lib/UserError';

import { saveLayout } from './sourceEdits';
import { createFieldRecord, createUdpSource } from '../../../tests/support/pubSubFixtures';
import { createTestWorkspace } from '../../../tests/support/workspaceFixtures';

const address = { publisherId: '2234', writerGroupId: 100, dataSetWriterId: 1 };
const storedLayout = { ...address, fields: [{ name: 'Temp', builtInType: 'Float' }] };
const source = createUdpSource({ layouts: [storedLayout] });
const document = createTestWorkspace({ sources: [source], fields: [createFieldRecord()] });

function createRow(name, storedIndex) {
  return { id: name, storedIndex, field: { name, builtInType: 'Float' } };
}

it.each([
  [
    'moves a record with its row',
    [createRow('Flow', null), createRow('Temp', 0)],
    { payloadKey: 1 },
  ],
  ['renames a record with its row', [createRow('Outlet', 0)], { payloadKey: 0, name: 'Outlet' }],
  ['unlinks the record of a removed row', [createRow('Flow', null)], { payloadKey: null }],
])('%s', (_title, rows, expectedRecord) => {
  const { fields } = saveLayout(document, source, storedLayout, { ...address, rows });

  expect(fields).toMatchObject([{ id: 'field-1', ...expectedRecord }]);
});

it('moves a record to the row of its name when a deleted layout is entered again', () => {
  const rows = [createRow('Flow', null), createRow('Temp', null)];

  const { fields } = saveLayout(document, createUdpSource(), undefined, { ...address, rows });

  expect(fields).toMatchObject([{ name: 'Temp', payloadKey: 1 }]);
});

it('refuses a second layout for one writer', () => {
  const form = { ...address, rows: [createRow('Flow', null)] };

  expect(() => saveLayout(document, source, undefined, form)).toThrow(UserError);
});
