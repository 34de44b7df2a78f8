import { act, fireEvent, screen } from '@testing-library/react-native';

import { ResponseMissingError } from '@/opcua/errors';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { FakeOpcUaServer } from '../../dev/fakes/FakeOpcUaServer';
import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { getHistoryUrl } from '../support/lineUrls';
import { advanceTime, enterText, pressControl } from '../support/renderApp';
import { renderTable } from '../support/renderTable';

async function renderHistory(nodeId = LineNodeIds.tankLevel, opcUaServer = new FakeOpcUaServer()) {
  const app = await renderTable([], { url: getHistoryUrl(nodeId), opcUaServer });
  await advanceTime();
  return app;
}

/** The tank level has `values`, one a second from the start of any range. */
function renderValues(values: number[]) {
  const opcUaServer = new FakeOpcUaServer();
  opcUaServer.addressSpace.getTag(LineNodeIds.tankLevel).history = (startTimeMs) =>
    values.map((value, index) => ({ timeMs: startTimeMs + index * 1_000, value, statusCode: 0 }));
  return renderHistory(LineNodeIds.tankLevel, opcUaServer);
}

async function enterRange(startText: string, endText: string) {
  await pressControl('Custom');
  await enterText('Start', startText);
  await enterText('End', endText);
}

it('acceptance 12: a range of 40 days gets the error "Maximum 31 days"', async () => {
  const { opcUaServer } = await renderHistory();
  expect(opcUaServer.requests.readHistory).toHaveLength(1);

  await enterRange('2026-03-01T08:00', '2026-04-10T08:00');
  await pressControl('Read history');

  expect(screen.getByText('Maximum 31 days')).toBeVisible();
  expect(opcUaServer.requests.readHistory).toHaveLength(1);
});

it('opens the picker at the current variable', async () => {
  await renderHistory();

  await pressControl(/^Variable/);

  expect(screen.getByRole('button', { name: 'Choose TankLevel' })).toBeVisible();
});

it('says that a range holds no values', async () => {
  await renderHistory();

  await enterRange('2020-03-01T08:00', '2020-03-02T08:00');
  await pressControl('Read history');

  expect(screen.getByText('No history stored for this range')).toBeVisible();
});

it('says that history is not available, and reads another variable', async () => {
  await renderHistory(LineNodeIds.speedSetpoint);
  expect(screen.getByText('History not available on this server')).toBeVisible();

  await pressControl('Choose another variable');
  await pressControl('Choose TankLevel');

  expect(screen.getByText(/^36\d values$/)).toBeOnTheScreen();
});

it('tells denied access from missing history', async () => {
  const opcUaServer = new FakeOpcUaServer();
  opcUaServer.refuseNextRequest('readHistory', StatusCodes.BadUserAccessDenied);

  await renderHistory(LineNodeIds.tankLevel, opcUaServer);

  expect(screen.getByText('No access to this history')).toBeVisible();
});

it('reads again after a timeout', async () => {
  const opcUaServer = new FakeOpcUaServer();
  opcUaServer.failNextRequest('readHistory', new ResponseMissingError('timeout', 'timed out'));
  await renderHistory(LineNodeIds.tankLevel, opcUaServer);

  await pressControl('Try again');

  expect(screen.getByText(/^36\d values$/)).toBeOnTheScreen();
});

it('reports truncation at 10,000 values and continues from the last one', async () => {
  const { opcUaServer } = await renderValues(Array(10_001).fill(1));
  await pressControl('8 h');
  expect(screen.getByText('The app reads at most 10,000 values at a time.')).toBeOnTheScreen();

  await pressControl('Read the next values');

  const [firstQuery, nextQuery] = opcUaServer.requests.readHistory.slice(-2);
  expect(nextQuery).toMatchObject({
    startTimeMs: firstQuery.startTimeMs + 9_999_000,
    endTimeMs: firstQuery.endTimeMs,
  });
});

it('keeps the values that arrived before Cancel', async () => {
  const { opcUaServer } = await renderHistory();
  const releaseRequest = opcUaServer.holdNextRequest('readHistory');
  await pressControl('24 h');

  await pressControl('Cancel');
  releaseRequest();
  await advanceTime();

  expect(screen.getByText('You stopped the read.')).toBeOnTheScreen();
  expect(screen.getByText('1,000 values')).toBeOnTheScreen();
});

it('keeps its values through a reconnect without reading again', async () => {
  const { opcUaServer } = await renderValues([10, 20]);

  act(() => opcUaServer.dropConnections());
  await advanceTime(2_000);

  expect(screen.getByText('2 values')).toBeVisible();
  expect(opcUaServer.requests.connect).toHaveLength(2);
  expect(opcUaServer.requests.readHistory).toHaveLength(1);
});

it('shares the values as CSV', async () => {
  const { platform } = await renderValues([-2.5]);

  await pressControl('Share as CSV');

  expect(platform.files.sharedFiles).toMatchObject([
    { mimeType: 'text/csv', content: expect.stringContaining(',TankLevel,-2.5,%,Good') },
  ]);
});

describe('read-out', () => {
  it.each([
    ['Previous value', /^20\.0 %/],
    [/^Max/, /^90\.0 %/],
  ])('moves with the button %s', async (buttonName, expectedText) => {
    await renderValues([10, 90, 20, 30]);

    await pressControl(buttonName);

    expect(screen.getByTestId('chart-readout')).toHaveTextContent(expectedText);
  });

  it('moves with a screen reader’s swipe', async () => {
    await renderValues([10, 20, 30]);
    const slider = screen.getByRole('adjustable');

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(slider).toHaveAccessibilityValue({ text: /^20\.0 %, .*, Good$/ });
  });
});
