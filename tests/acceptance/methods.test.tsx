import { act, fireEvent, screen } from '@testing-library/react-native';

import { CONFIRM_DELAY_MS } from '@/hooks/useIsConfirmEnabled';
import { BuiltInType } from '@/opcua/builtInTypes';

import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { getMethodUrl } from '../support/lineUrls';
import { advanceTime, enterText, pressControl } from '../support/renderApp';
import { renderTable } from '../support/renderTable';

async function renderFilledForm(nozzleText = '3') {
  const app = await renderTable([], { url: getMethodUrl(LineNodeIds.testNozzle) });
  await enterText('Nozzle', nozzleText);
  await enterText('Duration', '1,5');
  return app;
}

async function openConfirmStep() {
  await pressControl('Execute');
  await advanceTime(CONFIRM_DELAY_MS);
}

async function callMethod() {
  await openConfirmStep();
  await pressControl('Confirm call');
}

it('shows the server, the method and the parsed arguments before it sends anything', async () => {
  const { opcUaServer } = await renderFilledForm();

  await openConfirmStep();

  for (const text of ['Call TestNozzle', 'Filler PLC', '3', '1.5']) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(opcUaServer.requests.call).toEqual([]);
});

it('sends typed arguments, and keeps the status and outputs on screen', async () => {
  const { opcUaServer } = await renderFilledForm();

  await callMethod();
  await pressControl('Done');

  expect(opcUaServer.requests.call[0].inputArguments).toEqual([
    { builtInType: BuiltInType.UInt16, value: 3 },
    { builtInType: BuiltInType.Float, value: 1.5 },
  ]);
  for (const text of ['Called: Good', '375', 'Nozzle 3 passed']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

it('opens from the Node Browser, and asks for confirmation without arguments too', async () => {
  const { opcUaServer } = await renderTable([], { url: '/server/server-1/browser' });
  await pressControl('Expand Line1');
  await pressControl('Expand Filler');
  await enterText(/Filter/, 'Reset');
  await pressControl('ResetCounters');
  await pressControl('Open method');

  await openConfirmStep();

  expect(screen.getByText('Call ResetCounters')).toBeVisible();
  expect(opcUaServer.requests.call).toEqual([]);
});

it('refuses an argument outside the range of its type', async () => {
  await renderFilledForm('70000');

  await pressControl('Execute');

  expect(screen.getByText(/from 0 to 65535/)).toBeVisible();
  expect(screen.queryByText('Confirm call')).toBeNull();
});

it('does not take a double tap on Execute for a confirmation', async () => {
  const { opcUaServer } = await renderFilledForm();

  await pressControl('Execute');
  await pressControl('Confirm call');

  expect(opcUaServer.requests.call).toEqual([]);
});

it('calls once for two taps before the next render and one after the answer', async () => {
  const { opcUaServer } = await renderFilledForm();
  await openConfirmStep();
  const button = screen.getByRole('button', { name: 'Confirm call' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await pressControl('Sent');

  expect(opcUaServer.requests.call).toHaveLength(1);
});

it('shows the status of a refused call and the result of each argument', async () => {
  await renderFilledForm('9');

  await callMethod();
  await pressControl('Done');

  for (const text of ['BadInvalidArgument', 'BadOutOfRange', 'Good']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

it('keeps the sheet open while the call is pending', async () => {
  const { opcUaServer } = await renderFilledForm();
  opcUaServer.holdNextRequest('call');
  await callMethod();

  await pressControl('Cancel');

  expect(screen.getByText('Call TestNozzle')).toBeVisible();
});

it('reports an unknown outcome after a lost link, and does not call again', async () => {
  const { opcUaServer } = await renderFilledForm();
  opcUaServer.holdNextRequest('call');
  await callMethod();

  act(() => opcUaServer.dropConnections());
  await advanceTime(2_000);
  await pressControl('Done');

  expect(screen.getByText('Outcome unknown')).toBeVisible();
  expect(opcUaServer.requests.connect).toHaveLength(2);
  expect(opcUaServer.requests.call).toHaveLength(1);
});

it('keeps the inputs through a reconnect, and follows a changed namespace index', async () => {
  const { opcUaServer } = await renderFilledForm();
  opcUaServer.insertNamespace();
  act(() => opcUaServer.dropConnections());
  expect(screen.getByRole('button', { name: 'Execute' })).toBeDisabled();
  await screen.findByRole('button', { name: 'Execute', disabled: false });

  await callMethod();

  expect(opcUaServer.requests.call).toMatchObject([
    { objectId: 'ns=4;s="Filler"', inputArguments: [{ value: 3 }, { value: 1.5 }] },
  ]);
});

it('says that an argument type is not supported', async () => {
  await renderTable([], { url: getMethodUrl(LineNodeIds.loadRecipe) });

  expect(await screen.findByText(/^Arguments of type .* are not supported$/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Execute' })).toBeDisabled();
});
