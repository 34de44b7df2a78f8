import { expect, test } from './support/fixtures';
import { clickButtons } from './support/pageActions';
import { seedWorkspace } from './support/seedRecords';
import { getTagRow, swipeTagRow } from './support/tags';
import { getLargeFolderChildId, LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { createLineTag, createTableWorkspace } from '../support/tagFixtures';

test.use({ simulatorOptions: { testNodes: ['largeFolder'] } });

async function openTable({ page, preview, simulator }, nodeIds) {
  const tags = nodeIds.map((nodeId) => createLineTag(nodeId));
  const workspace = createTableWorkspace(tags, { endpointUrl: simulator.endpointUrl });
  await seedWorkspace(preview, workspace, { securityMode: 'development' });
  await page.goto('/table/table-1');
  await expect(getTagRow(page, tags[0].label)).toContainText('Good');
}

test('a new user goes from an empty app to a written tag', async ({ page, simulator }) => {
  await test.step('create a workspace and a server', async () => {
    await page.goto('/');
    await clickButtons(page, 'New workspace');
    await page.getByRole('textbox', { name: 'Name' }).fill('Line 1');
    await clickButtons(page, 'Create');
    await clickButtons(page, 'Add server');
    await page.getByRole('textbox', { name: 'Endpoint URL' }).fill(simulator.endpointUrl);
    await page.getByRole('textbox', { name: 'Name' }).fill('Filler PLC');
    await clickButtons(page, 'Save');
  });

  await test.step('add two tags to a new table', async () => {
    await clickButtons(page, 'Browse nodes', 'Trust', 'Expand Line1', 'Expand Filler');
    await page.getByRole('checkbox', { name: 'Select TankLevel' }).click();
    await page.getByRole('checkbox', { name: 'Select SpeedSP' }).click();
    await clickButtons(page, 'Add 2 tags to table');
    await page.getByRole('textbox', { name: 'Table name' }).fill('Tank and valves');
    await clickButtons(page, 'Create with 2 tags', 'Show values');
    await expect(getTagRow(page, 'TankLevel')).toContainText('Good');
  });

  await test.step('watch a value change', async () => {
    await simulator.setValue(LineNodeIds.tankLevel, 0.1);
    await expect(getTagRow(page, 'TankLevel').getByText('0.1', { exact: true })).toBeVisible();
  });

  await test.step('write once, with a double click', async () => {
    const initialWriteCount = await simulator.getRequestCount('Write');
    await getTagRow(page, 'SpeedSP').click();
    await page.getByRole('textbox', { name: 'New value' }).fill('1350');
    await page.getByRole('button', { name: 'Write 1350 rpm' }).dblclick();
    await expect(page.getByText('Read back as 1350 rpm')).toBeVisible();
    expect(await simulator.getValue(LineNodeIds.speedSetpoint)).toBe(1350);
    expect(await simulator.getRequestCount('Write')).toBe(initialWriteCount + 1);
  });

  await test.step('find the table again after a restart', async () => {
    await page.reload();
    await expect(getTagRow(page, 'SpeedSP')).toContainText('1350');
  });
});

test('a swipe deletes a row and Undo restores it', async ({ page, preview, simulator }) => {
  await openTable({ page, preview, simulator }, [LineNodeIds.speedSetpoint, LineNodeIds.recipe]);

  await swipeTagRow(page, 'SpeedSP');
  await clickButtons(page, 'Delete');
  await expect(getTagRow(page, 'SpeedSP')).toBeHidden();
  await clickButtons(page, 'Undo');

  await expect(getTagRow(page, 'SpeedSP')).toContainText('Good');
});

test('a recycled row does not keep the swipe of another tag', async ({
  page,
  preview,
  simulator,
}) => {
  const tags = Array.from({ length: 100 }, (_, index) =>
    createLineTag(LineNodeIds.recipe, { id: `tag-${index}`, label: `Tag ${index}` }),
  );
  const workspace = createTableWorkspace(tags, { endpointUrl: simulator.endpointUrl });
  await seedWorkspace(preview, workspace, { securityMode: 'development' });
  await page.goto('/table/table-1');
  await expect(getTagRow(page, 'Tag 0')).toContainText('Good');
  await swipeTagRow(page, 'Tag 0');
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();

  await page.mouse.wheel(0, 3_000);

  await expect(getTagRow(page, 'Tag 0')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Delete' })).toBeHidden();
});

test('the details of a structure show its fields', async ({ page, preview, simulator }) => {
  await openTable({ page, preview, simulator }, [LineNodeIds.activeRecipe]);

  await getTagRow(page, 'ActiveRecipe').click();

  await expect(page.getByRole('dialog').getByText('Still 500')).toBeVisible();
});

test('a value that wraps keeps the height of its row', async ({ page, preview, simulator }) => {
  await openTable({ page, preview, simulator }, [LineNodeIds.headTorques]);
  await simulator.setValue(LineNodeIds.headTorques, [1, 2]);
  await expect(getTagRow(page, 'HeadTorques')).toContainText('[1, 2]');
  const initialBox = await getTagRow(page, 'HeadTorques').boundingBox();

  await simulator.setValue(LineNodeIds.headTorques, [1.125, 2.125, 3.125, 4.125, 5.125]);
  await expect(getTagRow(page, 'HeadTorques')).toContainText('5.125');

  expect(await getTagRow(page, 'HeadTorques').boundingBox()).toEqual(initialBox);
});

/** Opens a table whose only row has grown because its label wraps, and returns the row. */
async function openGrownRow({ page, preview, simulator }) {
  await page.setViewportSize({ width: 320, height: 568 });
  const tag = createLineTag(LineNodeIds.headTorques, { label: 'Capper head torques' });
  const workspace = createTableWorkspace([tag], { endpointUrl: simulator.endpointUrl });
  await simulator.setValue(LineNodeIds.headTorques, [1.125, 2.125, 3.125, 4.125]);
  await seedWorkspace(preview, workspace, { securityMode: 'development' });
  await page.goto('/table/table-1');
  const row = getTagRow(page, tag.label);
  await expect(row).toContainText('4.125');
  return row;
}

test('a row that has grown does not shrink', async ({ page, preview, simulator }) => {
  const row = await openGrownRow({ page, preview, simulator });
  const grownBox = await row.boundingBox();

  await simulator.setValue(LineNodeIds.headTorques, [1]);
  await expect(row).toContainText('[1]');

  expect(await row.boundingBox()).toEqual(grownBox);
});

test('a row that has grown shrinks in a wider window', async ({ page, preview, simulator }) => {
  const row = await openGrownRow({ page, preview, simulator });

  await page.setViewportSize({ width: 568, height: 320 });

  await expect.poll(() => row.boundingBox()).toMatchObject({ width: 568, height: 64 });
});

test('the details of a tag lead to its history', async ({ page, preview, simulator }) => {
  await openTable({ page, preview, simulator }, [LineNodeIds.productTemperature]);

  await clickButtons(page, /^ProductTemperature/, 'History');

  await expect(page.getByText(/^[\d,]+ values$/)).toBeVisible();
});

test('Go to NodeId scrolls to one of 5,000 children', async ({ page, preview, simulator }) => {
  await openTable({ page, preview, simulator }, [LineNodeIds.recipe]);
  await clickButtons(page, 'Add tags', 'Browser menu', 'Go to NodeId');
  await page.getByRole('textbox', { name: 'NodeId' }).fill(getLargeFolderChildId(4_000));

  await clickButtons(page, 'Go to node');

  await expect(page.getByText('4000.25')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Tag4000 Double/ })).toBeInViewport();
});
