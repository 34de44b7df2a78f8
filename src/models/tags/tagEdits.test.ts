import { createBrowsedNode } from '@/models/nodes/BrowsedNode';

import { addTags, relinkTags, restoreTag } from './tagEdits';
import { createTestTag, createTestTree } from '../../../tests/support/workspaceFixtures';

const SESSION = { serverId: 'server-1', info: { namespaceUris: ['ua', 'plc'] } };
const DETAILS = {
  dataType: { name: 'Int16' },
  valueRank: -1,
  accessLevel: 3,
  userAccessLevel: 3,
  unit: 'rpm',
};

function createNode(name, parent = null) {
  const nodeId = `ns=1;s=${parent?.displayName ?? ''}${name}`;
  return createBrowsedNode({ nodeId, browseName: { namespaceIndex: 1, name } }, parent);
}

function createSpeedNode(driveName, tagId = driveName) {
  return { tagId, node: createNode('Speed', createNode(driveName)), details: DETAILS };
}

it('stores the address, type, access and unit of a new tag', () => {
  const { tags } = addTags(createTestTree(), 'table-1', SESSION, [createSpeedNode('Drive1')]);

  expect(tags).toEqual([
    {
      id: 'Drive1',
      tableId: 'table-1',
      nodeId: 'ns=1;s=Drive1Speed',
      browsePath: ['1:Drive1', '1:Speed'],
      label: 'Speed',
      dataType: 'Int16',
      writable: true,
      unit: 'rpm',
      sortIndex: 0,
    },
  ]);
});

it('labels variables of the same name with their parents', () => {
  const tagNodes = [createSpeedNode('Drive1'), createSpeedNode('Drive2')];

  const { tags } = addTags(createTestTree(), 'table-1', SESSION, tagNodes);

  expect(tags.map(({ label }) => label)).toEqual(['Drive1.Speed', 'Drive2.Speed']);
});

it('skips a node that is already in the table', () => {
  const document = addTags(createTestTree(), 'table-1', SESSION, [createSpeedNode('Drive1')]);

  const { tags } = addTags(document, 'table-1', SESSION, [createSpeedNode('Drive1', 'tag-2')]);

  expect(tags).toHaveLength(1);
});

it('refuses to add tags to a deleted table', () => {
  expect(() => addTags(createTestTree(), 'table-2', SESSION, [])).toThrow('has been deleted');
});

it('keeps the label and position of a re-linked tag', () => {
  const document = createTestTree({ tags: [createTestTag({ label: 'Infeed', sortIndex: 4 })] });

  const { tags } = relinkTags(document, SESSION, [createSpeedNode('Drive2', 'tag-1')]);

  expect(tags).toMatchObject([{ label: 'Infeed', sortIndex: 4, nodeId: 'ns=1;s=Drive2Speed' }]);
});

it('does not restore a tag whose table has been deleted', () => {
  expect(restoreTag(createTestTree({ tables: [] }), createTestTag()).tags).toEqual([]);
});
