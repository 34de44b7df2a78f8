import { expect } from './support/fixtures';
import { clickButtons, fillField } from './support/pageActions';
import { test } from './support/proxiedServer';

test('a double click on the confirm button calls the method once and shows its outputs', async ({
  page,
  faultProxy,
  openServerScreen,
}) => {
  await openServerScreen('/server/server-1/methods');
  await clickButtons(page, 'Choose method', 'Expand Line1', 'Expand Filler', 'Choose TestNozzle');
  await fillField(page, 'Nozzle', '3');
  await fillField(page, 'Duration', '1,5');
  await clickButtons(page, 'Execute');

  await page.getByRole('button', { name: 'Confirm call' }).dblclick();

  const sheet = page.getByRole('dialog');
  await expect(sheet.getByText('Called: Good')).toBeVisible();
  await expect(sheet.getByText('375')).toBeVisible();
  await expect(sheet.getByText('Nozzle 3 passed')).toBeVisible();
  const requestBodies = faultProxy.getRequests('Call').map(({ bytes }) => Buffer.from(bytes));
  expect(requestBodies.filter((body) => body.includes('TestNozzle'))).toHaveLength(1);
});
