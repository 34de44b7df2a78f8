import { screen } from '@testing-library/react-native';

import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { FakeOpcUaServer } from '../../dev/fakes/FakeOpcUaServer';
import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { addBulkFolder, countRequests } from '../support/fakeSession';
import { enterText, pressControl } from '../support/renderApp';
import { getRow, renderTable } from '../support/renderTable';

const BROWSER_URL = '/server/server-1/browser';

async function expandNodes(...names) {
  for (const name of names) await pressControl(`Expand ${name}`);
}

async function renderCapper(options = {}) {
  const app = await renderTable([], { url: BROWSER_URL, ...options });
  await expandNodes('Line1', 'Capper');
  return app;
}

async function goToNode(text) {
  await pressControl('Browser menu');
  await pressControl('Go to NodeId');
  await enterText('NodeId', text);
  await pressControl('Go to node');
}

it.each([true, false])(
  'acceptance 3: a variable added in the Node Browser shows its value and Good (cyclic: %s)',
  async (cyclic) => {
    await renderTable([], { cyclic });

    await pressControl('Browse nodes');
    await expandNodes('Line1', 'Capper');
    await pressControl('Select HeadHeight', 'checkbox');
    await pressControl('Add 1 tag to table');

    expect(getRow('HeadHeight')).toHaveTextContent(/^HeadHeightGood · [\d:.]{12}212/);
  },
);

it('shows the name, data type, access level, node class and NodeId of a variable', async () => {
  await renderCapper();

  expect(getRow('HeadHeight')).toHaveTextContent(
    'HeadHeightInt16 · Read, WriteVariable ·ns=3;s="Capper"."HeadHeight"',
  );
});

it('reads a variable again on request', async () => {
  const { opcUaServer } = await renderCapper();
  await pressControl('HeadHeight');
  opcUaServer.setValue(LineNodeIds.headHeight, 215);

  await pressControl('Read');

  expect(screen.getByText('215')).toBeVisible();
});

it('copies the NodeId', async () => {
  const { platform } = await renderCapper();
  await pressControl('HeadHeight');

  await pressControl('Copy NodeId');

  expect(platform.device.copiedTexts).toEqual([LineNodeIds.headHeight]);
});

it('opens the form of a method without calling it', async () => {
  const { opcUaServer } = await renderTable([], { url: BROWSER_URL });
  await goToNode(LineNodeIds.testNozzle);

  await pressControl('Open method');

  expect(screen.getByLabelText('Nozzle')).toBeVisible();
  expect(opcUaServer.requests.call).toEqual([]);
});

it('creates a table for all variables of an object', async () => {
  await renderCapper();
  await pressControl('Details of Capper');
  await pressControl('Select all variables');
  await pressControl('Add 4 tags to table');
  await pressControl('New table');
  await enterText('Table name', 'Capping');
  await pressControl('Create with 4 tags');

  await pressControl('Show values');

  expect(screen.getByText('Capping')).toBeVisible();
  expect(screen.getAllByText('Good')).toHaveLength(4);
});

it('suggests the name of the parent for a new table', async () => {
  await renderCapper();
  await pressControl('Select HeadHeight', 'checkbox');
  await pressControl('Add 1 tag to table');

  await pressControl('New table');

  expect(screen.getByLabelText('Table name')).toHaveDisplayValue('Capper');
});

it('shows the values of tags added to a table without cyclic refresh', async () => {
  await renderCapper({ cyclic: false });
  await pressControl('Select HeadHeight', 'checkbox');
  await pressControl('Add 1 tag to table');
  await pressControl('Add to Tank and valves in Process');

  await pressControl('Show values');

  expect(screen.getByText('212')).toBeVisible();
});

it('goes to a NodeId that contains quotes and a semicolon', async () => {
  const nodeId = 'ns=3;s="DB;1"."Gap"';
  const { opcUaServer } = await renderTable([], { url: BROWSER_URL });
  const options = { nodeId, parentId: LineNodeIds.capper, browseName: 'Gap' };
  opcUaServer.addressSpace.addTag(options, { typeName: 'Int16', value: 42 });

  await goToNode(nodeId);

  expect(screen.getByText('42')).toBeVisible();
  expect(screen.getByText('Line1 / Capper / Gap')).toBeVisible();
});

it('says that a typed NodeId is unknown', async () => {
  await renderTable([], { url: BROWSER_URL });

  await goToNode('ns=3;i=404');

  expect(screen.getByText('The server has no node with this NodeId.')).toBeVisible();
});

it('names the status of a refused Browse', async () => {
  const { opcUaServer } = await renderTable([], { url: BROWSER_URL });
  opcUaServer.refuseNextRequest('browse', StatusCodes.BadUserAccessDenied);

  await expandNodes('Line1');

  expect(screen.getByText('The server answered BadUserAccessDenied.')).toBeVisible();
});

it('expands a folder of 5,000 variables with two requests', async () => {
  const opcUaServer = new FakeOpcUaServer();
  addBulkFolder(opcUaServer, 5_000);
  await renderTable([], { url: BROWSER_URL, opcUaServer });
  await expandNodes('Line1');
  const initialCount = countRequests(opcUaServer);

  await expandNodes('Bulk');

  expect(getRow('Tag0')).toHaveTextContent(/Int16 · Read/);
  expect(countRequests(opcUaServer) - initialCount).toBe(2);
});
