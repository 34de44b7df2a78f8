import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { getArrayNodeId, LineNodeIds, TestNodeIds } from '../../dev/simulator/model/nodeIds';
import { captureScreenshots } from '../e2e/support/captureScreenshots';
import { expect, test } from '../e2e/support/fixtures';
import { clickButtons } from '../e2e/support/pageActions';
import { replaceServiceResult } from '../e2e/support/proxiedServer';
import { seedWorkspace } from '../e2e/support/seedRecords';
import { getTagRow, swipeTagRow } from '../e2e/support/tags';
import { FaultProxy } from '../support/FaultProxy';
import { createLineTag, createTableWorkspace } from '../support/tagFixtures';
import { createTestTag } from '../support/workspaceFixtures';

test.use({ simulatorOptions: { hasCompanionMachines: true, testNodes: ['builtInTypes'] } });

const TABLET_VIEWPORT = { width: 1024, height: 768 };

const PROCESS_TAGS = [
  createLineTag(LineNodeIds.tankLevel, { label: 'Tank level' }),
  createLineTag(LineNodeIds.productTemperature, { label: 'Product temperature' }),
  createLineTag(LineNodeIds.speedSetpoint, { label: 'Speed setpoint' }),
  createLineTag(LineNodeIds.inletValveOpen, { label: 'Inlet valve open' }),
  createLineTag(LineNodeIds.linePressure, { label: 'Line pressure' }),
  createLineTag(LineNodeIds.flowRate, { label: 'Flow rate' }),
  createLineTag(LineNodeIds.recipe),
  createLineTag(LineNodeIds.bottlesFilled, { label: 'Bottles filled' }),
];

const UNUSUAL_TAGS = [
  createLineTag(LineNodeIds.encoderPulses, {
    label: 'Main drive encoder pulses since the last maintenance of the filler carousel',
  }),
  createLineTag(LineNodeIds.activeRecipe),
  createLineTag(LineNodeIds.headTorques),
  createLineTag(LineNodeIds.fillVolume, { nodeId: LineNodeIds.speedSetpoint }),
  createLineTag('ns=3;s="Filler"."RinseTime"'),
  createLineTag(LineNodeIds.lastCleaning),
  createTestTag({ id: 'matrix', label: 'Matrix', nodeId: TestNodeIds.matrix }),
  createTestTag({ id: 'limits', label: 'Limits', nodeId: getArrayNodeId('Int64') }),
];

const WRITABLE_TAGS = [
  createLineTag(LineNodeIds.speedSetpoint, { label: 'Speed setpoint' }),
  ...[
    LineNodeIds.inletValveOpen,
    LineNodeIds.fillMode,
    LineNodeIds.nozzleOffsets,
    LineNodeIds.headHeight,
    LineNodeIds.recipe,
    LineNodeIds.lastCleaning,
    LineNodeIds.batchCode,
  ].map((nodeId) => createLineTag(nodeId)),
];

let proxy: FaultProxy;

test.beforeEach(async ({ simulator }) => {
  proxy = await FaultProxy.start(simulator.port);
});

test.afterEach(() => proxy.stop());

async function openScreen({ page, preview }, url, tags = [], options = {}) {
  const { endpointUrl } = proxy;
  await seedWorkspace(preview, createTableWorkspace(tags, { endpointUrl, ...options }));
  await page.goto(url);
  await clickButtons(page, 'Trust');
}

test('node browser', async ({ page, preview }) => {
  const stalledBrowse = proxy.stallResponses(({ name }) => name === 'Browse');
  await openScreen({ page, preview }, '/server/server-1/browser');
  const resumeResponses = await stalledBrowse;
  await captureScreenshots(page, 'browser/loading');
  resumeResponses();

  await clickButtons(page, 'Expand Line1', 'Expand Filler');
  await expect(page.getByRole('button', { name: 'Generate dashboard' })).toBeVisible();
  await captureScreenshots(page, 'browser/tree');
  await clickButtons(page, 'Details of Filler');
  await captureScreenshots(page, 'browser/object-details');
  await clickButtons(page, 'Select all variables', 'Filter nodes');
  await page.getByLabel('Filter loaded nodes').fill('speed');
  await captureScreenshots(page, 'browser/filter-and-selection');

  await clickButtons(page, /^SpeedSP/);
  await expect(page.getByText(/^Read at/)).toBeVisible();
  await captureScreenshots(page, 'browser/variable-details');
  await clickButtons(page, 'Add to table');
  await captureScreenshots(page, 'browser/table-choice');
  await clickButtons(page, 'New table');
  await page.getByLabel('Table name').clear();
  await clickButtons(page, 'Create with 1 tag');
  await captureScreenshots(page, 'browser/new-table-error');
  await clickButtons(page, 'Cancel');

  await page.getByLabel('Filter loaded nodes').fill('conveyor');
  await captureScreenshots(page, 'browser/no-match');
  await clickButtons(page, 'Clear filter', 'Browser menu', 'Go to NodeId');
  await page.getByRole('textbox', { name: 'NodeId' }).fill('ns=3;s="Filler"."Speed"');
  await clickButtons(page, 'Go to node');
  await captureScreenshots(page, 'browser/go-to-error');
  await clickButtons(page, 'Cancel');

  await preview.unplugNetwork();
  await captureScreenshots(page, 'browser/offline');
});

test('browse failures', async ({ page, preview }) => {
  replaceServiceResult(proxy, 'Browse', StatusCodes.BadUserAccessDenied);
  await openScreen({ page, preview }, '/server/server-1/browser');
  await expect(page.getByText('The nodes could not be loaded')).toBeVisible();
  await captureScreenshots(page, 'browser/root-error');

  proxy.clearFaults();
  await clickButtons(page, 'Try again', 'Expand NetworkSet');
  await expect(page.getByText('Nothing to show here')).toBeVisible();
  replaceServiceResult(proxy, 'Browse', StatusCodes.BadUserAccessDenied);
  await clickButtons(page, 'Expand Line1');
  await captureScreenshots(page, 'browser/branch-error');
});

test('empty table', async ({ page, preview }) => {
  await openScreen({ page, preview }, '/table/table-1');
  await captureScreenshots(page, 'table/empty');

  await preview.unplugNetwork();
  await clickButtons(page, 'Browse nodes');
  await captureScreenshots(page, 'browser/not-connected');
});

test('monitor table', async ({ page, preview }) => {
  await openScreen({ page, preview }, '/table/table-1', PROCESS_TAGS, { pollMs: 500 });
  await expect.poll(() => proxy.getRequests('Read').length).toBeGreaterThan(25);
  await captureScreenshots(page, 'table/live');
  await captureScreenshots(page, 'table/live', [TABLET_VIEWPORT]);

  await getTagRow(page, 'Tank level').click();
  await captureScreenshots(page, 'table/read-only-details');
  await clickButtons(page, 'Delete');
  await captureScreenshots(page, 'table/deleted');
  await swipeTagRow(page, 'Speed setpoint');
  await captureScreenshots(page, 'table/swiped');
  await clickButtons(page, 'Details', 'Close', 'Table menu');
  await captureScreenshots(page, 'table/menu');
  await clickButtons(page, 'Reorder tags');
  await captureScreenshots(page, 'table/reorder');
  await clickButtons(page, 'Close');

  await preview.unplugNetwork();
  await captureScreenshots(page, 'table/stale');
  await preview.replugNetwork();
  await expect(getTagRow(page, 'Recipe')).not.toContainText('Stale');
  const resumeResponses = await proxy.stallResponses(({ name }) => name === 'Read');
  await expect(page.getByText('The server is slow to answer.')).toBeVisible();
  await captureScreenshots(page, 'table/overdue');
  resumeResponses();
  await page.getByRole('switch', { name: 'Auto-refresh' }).click();
  await captureScreenshots(page, 'table/not-cyclic');
});

test('unusual tags', async ({ page, preview }) => {
  await openScreen({ page, preview }, '/table/table-1', UNUSUAL_TAGS, { cyclic: false });
  await expect(page.getByText(/Node not found/)).toBeVisible();
  await captureScreenshots(page, 'table/not-read');
  await page.getByRole('switch', { name: 'Auto-refresh' }).click();
  await captureScreenshots(page, 'table/overflow');

  await clickButtons(page, /^ActiveRecipe/, /^Steps/);
  await captureScreenshots(page, 'table/structure-details');
  await clickButtons(page, 'Close', /^Matrix/);
  await captureScreenshots(page, 'table/matrix-details');
  await clickButtons(page, 'Close', /^FillVolume/);
  await captureScreenshots(page, 'table/conflict-details');
  await clickButtons(page, 'Choose the node', 'Expand Line1', 'Expand Capper');
  await captureScreenshots(page, 'table/node-picker');
  await clickButtons(page, 'Close', 'Re-link by path');
  await captureScreenshots(page, 'table/relink-confirmation');
});

test('write inputs', async ({ page, preview }) => {
  await openScreen({ page, preview }, '/table/table-1', WRITABLE_TAGS);
  await expect(getTagRow(page, 'Recipe')).toContainText('Good');

  await clickButtons(page, /^InletValveOpen/);
  await page.getByRole('radio', { name: 'false' }).click();
  await captureScreenshots(page, 'write/boolean');
  await clickButtons(page, 'Cancel', /^FillMode/, /^New value/);
  await page.getByRole('radio').first().click();
  await captureScreenshots(page, 'write/enumeration');
  await clickButtons(page, 'Cancel', /^NozzleOffsets/);
  await page.getByLabel('Element index').fill('2');
  await page.getByLabel('New value').fill('-5');
  await captureScreenshots(page, 'write/array-element');
  await clickButtons(page, 'Cancel', /^Recipe/);
  await captureScreenshots(page, 'write/string');
  await clickButtons(page, 'Cancel', /^LastCleaning/, 'Now');
  await captureScreenshots(page, 'write/date-time');
  await clickButtons(page, 'Cancel', /^BatchCode/);
  await captureScreenshots(page, 'write/byte-string');
});

test('write outcomes', async ({ page, preview }) => {
  await openScreen({ page, preview }, '/table/table-1', WRITABLE_TAGS);
  await expect(getTagRow(page, 'Recipe')).toContainText('Good');
  const valueField = page.getByRole('textbox', { name: 'New value' });

  await clickButtons(page, /^HeadHeight/);
  await valueField.fill('220');
  await clickButtons(page, 'Write 220 mm');
  await captureScreenshots(page, 'write/refused');

  await clickButtons(page, 'Done', /^Speed setpoint/);
  await valueField.fill('40000');
  await captureScreenshots(page, 'write/range-error');
  await valueField.fill('1300');
  await captureScreenshots(page, 'write/valid');
  await clickButtons(page, 'Write 1300 rpm');
  await captureScreenshots(page, 'write/written');

  await valueField.fill('1200');
  const stalledWrite = proxy.stallResponses(({ name }) => name === 'Write');
  await clickButtons(page, 'Write 1200 rpm');
  await stalledWrite;
  await captureScreenshots(page, 'write/pending');
  await preview.unplugNetwork();
  await captureScreenshots(page, 'write/outcome-unknown');
  await valueField.fill('1250');
  await captureScreenshots(page, 'write/offline');
});

test('array rewrite', async ({ page, preview }) => {
  await openScreen({ page, preview }, '/table/table-1', WRITABLE_TAGS);
  await expect(getTagRow(page, 'Recipe')).toContainText('Good');
  replaceServiceResult(proxy, 'Write', StatusCodes.BadWriteNotSupported);

  await clickButtons(page, /^NozzleOffsets/);
  await page.getByLabel('Element index').fill('2');
  await page.getByLabel('New value').fill('-3');
  await clickButtons(page, 'Write -3 ms to [2]');
  await captureScreenshots(page, 'write/element-refused');
  await clickButtons(page, 'Rewrite the whole array…');
  await captureScreenshots(page, 'write/rewrite-confirmation');
});
