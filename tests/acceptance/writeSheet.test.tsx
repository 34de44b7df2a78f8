import { act, fireEvent, screen } from '@testing-library/react-native';

import { BuiltInType } from '@/opcua/builtInTypes';
import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { advanceTime, enterText, pressControl } from '../support/renderApp';
import { getRow, renderTable } from '../support/renderTable';

async function openWriteSheet(nodeId) {
  const app = await renderTable([nodeId]);
  await pressControl('Good');
  return app;
}

async function enterValue(nodeId, text) {
  const app = await openWriteSheet(nodeId);
  await enterText('New value', text);
  return app;
}

async function enterElement(indexText, valueText) {
  const app = await enterValue(LineNodeIds.nozzleOffsets, valueText);
  await enterText('Element index', indexText);
  return app;
}

describe('guards', () => {
  it('acceptance 5: the write option of a read-only tag is disabled', async () => {
    await renderTable([LineNodeIds.tankLevel]);

    await pressControl('TankLevel');

    expect(screen.getByRole('button', { name: 'Write' })).toBeDisabled();
    expect(screen.getByText('This tag is read-only.')).toBeVisible();
  });

  it('disables the write option when only UserAccessLevel denies it', async () => {
    await renderTable([LineNodeIds.torqueLimit]);

    await pressControl('TorqueLimit');

    expect(screen.getByRole('button', { name: 'Write' })).toBeDisabled();
    expect(screen.getByText('This user may not write this tag.')).toBeVisible();
  });

  it('acceptance 6: 40000 for an Int16 shows the range and sends nothing', async () => {
    const { opcUaServer } = await enterValue(LineNodeIds.speedSetpoint, '40000');

    await pressControl('Confirm write');

    expect(screen.getByText('Enter a whole number from −32768 to 32767')).toBeVisible();
    expect(opcUaServer.requests.write).toEqual([]);
  });

  it('questions a number that is a grouped integer in the locale of the device', async () => {
    const { platform } = await openWriteSheet(LineNodeIds.fillVolume);
    platform.device.digitGroupingSeparator = '.';

    await enterText('New value', '1.500');

    expect(screen.getByText('1.500 can be read in two ways. Enter 1500 or 1.5')).toBeVisible();
  });

  it('does not offer to write a prefilled value before it is edited', async () => {
    await openWriteSheet(LineNodeIds.recipe);

    expect(screen.getByRole('button', { name: 'Confirm write' })).toBeDisabled();
  });

  it('sends one write for a double tap', async () => {
    const { opcUaServer } = await enterValue(LineNodeIds.speedSetpoint, '1300');
    const confirmButton = screen.getByRole('button', { name: 'Write 1300 rpm' });

    await act(async () => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });
    await pressControl('Write 1300 rpm');

    expect(opcUaServer.requests.write).toHaveLength(1);
  });

  it('keeps the typed value and disables the write while disconnected', async () => {
    const { opcUaServer } = await enterValue(LineNodeIds.speedSetpoint, '1300');

    await act(async () => opcUaServer.dropConnections());

    expect(screen.getByRole('button', { name: 'Write 1300 rpm' })).toBeDisabled();
  });
});

describe('inputs', () => {
  it.each([
    ['Float', LineNodeIds.fillVolume, '−0,1', 'Write -0.1 ml', Math.fround(-0.1)],
    [
      'UInt64',
      LineNodeIds.encoderPulses,
      '9007199254740995',
      'Write 9007199254740995',
      2n ** 53n + 3n,
    ],
    ['String', LineNodeIds.recipe, 'Sparkling', 'Write “Sparkling”', 'Sparkling'],
  ])('repeats and writes the parsed %s', async (typeName, nodeId, text, confirmLabel, value) => {
    const { opcUaServer } = await enterValue(nodeId, text);

    await pressControl(confirmLabel);

    const builtInType = BuiltInType[typeName];
    expect(opcUaServer.requests.write).toEqual([{ nodeId, value: { builtInType, value } }]);
  });

  it('writes a Boolean', async () => {
    const { opcUaServer } = await openWriteSheet(LineNodeIds.inletValveOpen);
    await pressControl('false', 'radio');

    await pressControl('Write false');

    expect(opcUaServer.getValue(LineNodeIds.inletValveOpen)).toBe(false);
  });

  it('writes a chosen enumeration name as an Int32', async () => {
    const { opcUaServer } = await openWriteSheet(LineNodeIds.fillMode);
    await pressControl('New value: Choose');
    await pressControl(/\(2\)$/, 'radio');

    await pressControl(/^Write \w+ \(2\)$/);

    expect(opcUaServer.requests.write[0].value).toEqual({
      builtInType: BuiltInType.Int32,
      value: 2,
    });
  });

  it('refuses an index past the end of an array', async () => {
    await enterElement('6', '9');

    expect(screen.getByText('Enter a whole number from 0 to 5')).toBeVisible();
  });
});

describe('outcomes', () => {
  it('shows the status and the read-back value', async () => {
    await enterValue(LineNodeIds.speedSetpoint, '1300');

    await pressControl('Write 1300 rpm');

    expect(screen.getByText('Written: Good')).toBeVisible();
    expect(screen.getByText('Read back as 1300 rpm')).toBeVisible();
  });

  it('warns when the read-back differs from the written value', async () => {
    const { opcUaServer } = await enterValue(LineNodeIds.speedSetpoint, '1300');
    const releaseReadBack = opcUaServer.holdNextRequest('read');
    await pressControl('Write 1300 rpm');

    opcUaServer.setValue(LineNodeIds.speedSetpoint, 1250);
    releaseReadBack();
    await advanceTime();

    expect(screen.getByText(/^Read back as 1250 rpm, not 1300 rpm/)).toBeVisible();
  });

  it('names a refusal and keeps the old value', async () => {
    await enterValue(LineNodeIds.headHeight, '220');

    await pressControl('Write 220 mm');

    expect(screen.getByText('BadUserAccessDenied')).toBeVisible();
    expect(getRow('HeadHeight')).toHaveTextContent(/212mm$/);
  });

  it('reports an unknown outcome after a lost link, and does not write again on reconnect', async () => {
    const { opcUaServer } = await enterValue(LineNodeIds.speedSetpoint, '1300');
    opcUaServer.holdNextRequest('write');
    await pressControl('Write 1300 rpm');

    await act(async () => opcUaServer.dropConnections());
    await advanceTime(5_000);

    expect(screen.getByText('Outcome unknown')).toBeVisible();
    expect(opcUaServer.requests.write).toHaveLength(1);
  });

  it('stays open until a pending write has an outcome', async () => {
    const { opcUaServer } = await enterValue(LineNodeIds.speedSetpoint, '1300');
    opcUaServer.holdNextRequest('write');
    await pressControl('Write 1300 rpm');

    await pressControl('Cancel');

    expect(screen.getByText('Write SpeedSP')).toBeVisible();
  });

  it('asks before it rewrites a whole array', async () => {
    const { opcUaServer } = await enterElement('1', '9');
    opcUaServer.refuseNextRequest('write', StatusCodes.BadWriteNotSupported);
    await pressControl('Write 9 ms to [1]');
    await pressControl('Rewrite the whole array…');
    expect(opcUaServer.requests.write).toHaveLength(1);

    await pressControl('Rewrite array');

    expect(opcUaServer.getValue(LineNodeIds.nozzleOffsets)).toEqual([0, 9, -3, 2, 0, -1]);
  });
});
