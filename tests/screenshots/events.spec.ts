import { BuiltInType } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { captureState } from '../e2e/support/captureScreenshots';
import { expect } from '../e2e/support/fixtures';
import { clickButtons } from '../e2e/support/pageActions';
import { replaceResultStatus, test } from '../e2e/support/proxiedServer';
import { seedWorkspace } from '../e2e/support/seedRecords';
import { createTestServer } from '../support/workspaceFixtures';

test('no server', async ({ page, preview }) => {
  await seedWorkspace(preview, {});
  await page.goto('/events');
  await captureState(page, 'events/no-server', 'See alarms as they happen');
});

test('no events', async ({ page, faultProxy, openServerScreen }) => {
  const stall = faultProxy.stallResponses(({ name }) => name === 'CreateSubscription');
  await openServerScreen('/events');
  const resumeResponses = await stall;
  await captureState(page, 'events/loading', 'Not receiving events');
  resumeResponses();
  await captureState(page, 'events/empty', 'No alarms or events');

  // ConditionRefresh ends with a UInt32 argument, and the server refuses any other type.
  faultProxy.interceptFrame = ({ sender, name, bytes }, forward) => {
    if (sender === 'client' && name === 'Call') bytes[bytes.length - 5] = BuiltInType.Float;
    forward(bytes);
  };
  await page.reload();
  await captureState(page, 'events/refresh-refused', 'Earlier alarms may be missing');

  replaceResultStatus(faultProxy, 'CreateMonitoredItems', StatusCodes.BadTooManyMonitoredItems);
  await page.reload();
  await captureState(page, 'events/subscription-failed', 'Subscription failed');
  replaceResultStatus(faultProxy, 'CreateMonitoredItems', StatusCodes.BadFilterNotAllowed);
  await captureState(page, 'events/unsupported', 'Events not available');
});

test('alarms', async ({ page, preview, simulator, faultProxy, openServerScreen }) => {
  await simulator.raiseAlarm('guardDoorOpen');
  await simulator.clearAlarm('guardDoorOpen');
  await simulator.raiseAlarm('motorTemperatureHigh');
  await simulator.raiseAlarm('capHopperLow');
  await simulator.raiseAlarm('tankLevelHigh');
  await openServerScreen('/events');
  await clickButtons(page, 'Acknowledge Motor temperature high');
  await page.getByLabel('Comment').fill('Fan cleaned');
  await captureState(page, 'events/acknowledge', 'Acknowledge alarm');
  await clickButtons(page, 'Acknowledge', 'Acknowledge Guard door open', 'Acknowledge');
  await clickButtons(page, 'Confirm Guard door open');
  await captureState(page, 'events/confirm', 'Confirm alarm');
  await clickButtons(page, 'Confirm');
  await expect(page.getByText('Cleared · Confirmed')).toBeVisible();
  const message = 'Recipe changed to Still 500';
  await simulator.emitEvent({ sourceName: 'Recipe', message, severity: 100 });
  await expect(page.getByText('The server accepted')).toBeHidden();
  await captureState(page, 'events/list', message);

  await clickButtons(page, /^Guard door open/);
  await captureState(page, 'events/detail', 'Event type');
  await clickButtons(page, 'Close', 'Acknowledge Cap hopper low');
  await simulator.raiseAlarm('capHopperLow');
  await captureState(page, 'events/newer-event', 'This alarm has a newer event');
  replaceResultStatus(faultProxy, 'Call', StatusCodes.BadUserAccessDenied);
  await clickButtons(page, 'Show the newer event', 'Acknowledge');
  await captureState(page, 'events/refused', 'BadUserAccessDenied');

  await clickButtons(page, 'Done', 'Acknowledge Level above high limit');
  const stall = faultProxy.stallResponses(({ name }) => name === 'Call');
  await clickButtons(page, 'Acknowledge');
  await stall;
  await preview.unplugNetwork();
  await captureState(page, 'events/outcome-unknown', 'Outcome unknown');
  await clickButtons(page, 'Done');
  await captureState(page, 'events/stale', 'Not receiving events');
});

test('several servers', async ({ page, preview, simulator, faultProxy }) => {
  const { endpointUrl } = faultProxy;
  const eventNotifier = { nodeId: 'ns=3;i=1', browsePath: ['3:Rinser'], label: 'Rinser' };
  const servers = [
    createTestServer({ endpointUrl, name: 'Filler PLC in the hall behind the syrup room' }),
    createTestServer({ endpointUrl, id: 'server-2', name: 'Rinser PLC', eventNotifier }),
    createTestServer({ endpointUrl, id: 'server-3', name: 'Packer', requiresManualConnect: true }),
  ];
  await seedWorkspace(preview, { servers }, { securityMode: 'development' });
  await page.goto('/events');
  await expect(page.getByText(/\d active/)).toBeVisible();
  await simulator.emitEvents(30);
  await simulator.emitEvent({
    sourceName: 'Carousel main drive frequency converter',
    message: 'Lubrication interval of the main bearing exceeded by more than 200 operating hours',
    severity: 1_000,
  });
  await captureState(page, 'events/several-servers', 'Lubrication interval');

  await clickButtons(page, 'Severity');
  await captureState(page, 'events/severity-filter', 'Any severity');
  await clickButtons(page, 'Close', 'Server');
  await captureState(page, 'events/server-filter', 'All servers');
  await page.getByRole('radio', { name: 'Filler PLC' }).click();
  await clickButtons(page, 'Unacked');
  await captureState(page, 'events/no-match', 'No matching events');
  await clickButtons(page, 'Event options');
  await captureState(page, 'events/options', 'Event sources');
  await clickButtons(page, /^Rinser PLC/);
  await captureState(page, 'events/source', 'Choose an object…');
  await clickButtons(page, 'Close', 'Event options', 'Clear past events');
  await captureState(page, 'events/clear', 'Clear past events?');
});
