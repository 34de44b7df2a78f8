import { expect } from './support/fixtures';
import { clickButtons, fillField } from './support/pageActions';
import { test } from './support/proxiedServer';

test('acceptance 8: an alarm acknowledged with a comment shows as acked after the server’s event', async ({
  page,
  simulator,
  openServerScreen,
}) => {
  await simulator.raiseAlarm('tankLevelHigh');
  await openServerScreen('/events');
  await expect(page.getByRole('tab', { name: /Events, \d unacknowledged/ })).toBeVisible();

  await clickButtons(page, 'Acknowledge Level above high limit');
  await fillField(page, 'Comment', 'Inlet closed');
  await clickButtons(page, 'Acknowledge');

  await expect(page.getByText('Active · Acked · “Inlet closed”')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm Level above high limit' })).toBeVisible();
});

test('a retained alarm stays on screen during a burst of 5,000 events', async ({
  page,
  simulator,
  openServerScreen,
}) => {
  await simulator.raiseAlarm('capHopperLow');
  await openServerScreen('/events');
  await expect(page.getByText('Cap hopper low')).toBeVisible();

  await simulator.emitEvents(5_000);

  await expect(page.getByText('Pallet 5000 completed')).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Acknowledge Cap hopper low' })).toBeInViewport();
});
