import { act, fireEvent, screen } from '@testing-library/react-native';

import { CONFIRM_DELAY_MS } from '@/hooks/useIsConfirmEnabled';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { LINE_ALARMS } from '../../dev/simulator/model/alarms';
import { createAlarmEvent } from '../support/eventFixtures';
import { advanceTime, enterText, pressControl } from '../support/renderApp';
import { receiveEvents, renderEvents } from '../support/renderEvents';

function getSendButton() {
  return screen.getByLabelText('Acknowledge');
}

async function openSheet(buttonName = 'Acknowledge Level above high limit') {
  await pressControl(buttonName);
  await advanceTime(CONFIRM_DELAY_MS);
}

function sendAction(label = 'Acknowledge') {
  fireEvent.press(screen.getByLabelText(label));
  return receiveEvents();
}

it('acceptance 8: an alarm acknowledged with a comment shows as acked after the server’s event', async () => {
  await renderEvents(['tankLevelHigh']);
  expect(screen.getByText('Active · Unacknowledged')).toBeVisible();

  await openSheet();
  await enterText('Comment', 'Inlet closed');
  await sendAction();

  expect(screen.getByText('Active · Acked · “Inlet closed”')).toBeVisible();
  expect(screen.queryByText('Acknowledge alarm')).toBeNull();
});

it('leaves the row unacknowledged when the server accepts but sends no event', async () => {
  const { opcUaServer } = await renderEvents(['tankLevelHigh']);
  opcUaServer.eventSource.subscriptions.clear();

  await openSheet();
  await sendAction();

  expect(screen.getByText('The server accepted the acknowledgement')).toBeOnTheScreen();
  expect(screen.getByText('Active · Unacknowledged')).toBeVisible();
});

it('confirms an acknowledged alarm', async () => {
  await renderEvents(['tankLevelHigh']);
  await openSheet();
  await sendAction();

  await openSheet('Confirm Level above high limit');
  await sendAction('Confirm');

  expect(screen.getByText('Active · Confirmed')).toBeVisible();
});

it('offers no Confirm for an alarm without a confirmed state', async () => {
  await renderEvents(['capHopperLow']);

  await openSheet('Acknowledge Cap hopper low');
  await sendAction();

  expect(screen.getByText('Active · Acked')).toBeVisible();
  expect(screen.queryByText('Confirm')).toBeNull();
});

it('acknowledges a branch with the eventId of that branch', async () => {
  const { opcUaServer } = await renderEvents([]);
  const [{ listener }] = opcUaServer.eventSource.subscriptions;
  const branchEvent = { ...createAlarmEvent('b', { branchId: 'i=7' }), message: 'Earlier jam' };
  await receiveEvents(() => listener.onEvents([createAlarmEvent('a'), branchEvent]));

  await openSheet('Acknowledge Earlier jam');
  await sendAction();

  expect(opcUaServer.requests.acknowledgeCondition).toMatchObject([{ eventId: 'b' }]);
});

it('sends once for a double tap', async () => {
  const { opcUaServer } = await renderEvents(['tankLevelHigh']);
  await openSheet();
  const button = getSendButton();

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(opcUaServer.requests.acknowledgeCondition).toHaveLength(1);
});

it('acts on the alarm of the sheet while the list moves', async () => {
  const { opcUaServer } = await renderEvents(['tankLevelHigh']);
  await openSheet();

  await receiveEvents(() => opcUaServer.raiseAlarm('guardDoorOpen'));
  await sendAction();

  expect(opcUaServer.requests.acknowledgeCondition).toMatchObject([
    { conditionId: LINE_ALARMS.tankLevelHigh.conditionId },
  ]);
});

it('acts on a newer event of the alarm only after showing it', async () => {
  const { opcUaServer } = await renderEvents(['tankLevelHigh']);
  await openSheet();
  await receiveEvents(() => opcUaServer.clearAlarm('tankLevelHigh'));
  expect(getSendButton()).toBeDisabled();

  await pressControl('Show the newer event');
  await sendAction();

  expect(screen.getByText('Cleared · Acked')).toBeVisible();
});

it('shows a refusal by its status name and keeps the comment', async () => {
  const { opcUaServer } = await renderEvents(['tankLevelHigh']);
  opcUaServer.refuseNextRequest('acknowledgeCondition', StatusCodes.BadUserAccessDenied);

  await openSheet();
  await enterText('Comment', 'Inlet closed');
  await sendAction();

  expect(screen.getByText('BadUserAccessDenied')).toBeVisible();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Inlet closed');
});

it('reports an unknown outcome after a lost link, and does not send again', async () => {
  const { opcUaServer } = await renderEvents(['tankLevelHigh']);
  opcUaServer.holdNextRequest('acknowledgeCondition');
  await openSheet();
  await sendAction();

  await receiveEvents(() => opcUaServer.dropConnections());
  await advanceTime(2_000);

  expect(screen.getByText('Outcome unknown')).toBeVisible();
  expect(opcUaServer.requests.connect).toHaveLength(2);
  expect(opcUaServer.requests.acknowledgeCondition).toHaveLength(1);
});

it('suspends an open sheet during a lost link and keeps its comment', async () => {
  const { opcUaServer } = await renderEvents(['tankLevelHigh']);
  await openSheet();
  await enterText('Comment', 'Inlet closed');

  await receiveEvents(() => opcUaServer.dropConnections());
  expect(getSendButton()).toBeDisabled();
  await advanceTime(2_000);
  await sendAction();

  expect(screen.getByText('Active · Acked · “Inlet closed”')).toBeVisible();
});
