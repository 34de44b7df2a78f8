import { act, fireEvent, screen, within } from '@testing-library/react-native';

import * as valueCellModule from '@/components/tags/TagValueCell';

import { FakeOpcUaServer } from '../../dev/fakes/FakeOpcUaServer';
import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { LINE_TAGS } from '../../dev/simulator/model/tags';
import { countValueReads, reassignSpeedSetpointId } from '../support/fakeSession';
import { advanceTime, enterText, pressControl } from '../support/renderApp';
import { getRow, renderTable } from '../support/renderTable';
import { readStoredWorkspace } from '../support/storedRecords';

const { speedSetpoint, recipe, tankLevel } = LineNodeIds;

afterEach(() => jest.restoreAllMocks());

async function openDetails(name) {
  fireEvent(getRow(name), 'longPress');
  await advanceTime();
}

/** Sends a scroll event every 10 ms. The offset stays 0, so that no row is recycled. */
async function scrollList(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 10) {
    fireEvent.scroll(screen.getByTestId('tag-list'), { nativeEvent: { contentOffset: { y: 0 } } });
    await advanceTime(10);
  }
}

function listLabels() {
  return screen.getAllByText(/^(SpeedSP|Recipe)$/).map((label) => label.props.children);
}

describe('values', () => {
  it('acceptance 4: cyclic refresh updates the timestamp at least 4 times in 5 s', async () => {
    await renderTable([tankLevel]);
    const getTimestamp = () => screen.getByText(/^\d\d:\d\d:\d\d\.\d{3}$/).props.children;
    const timestamps = new Set([getTimestamp()]);

    for (let elapsedMs = 0; elapsedMs < 5_000; elapsedMs += 500) {
      await advanceTime(500);
      timestamps.add(getTimestamp());
    }

    expect(timestamps.size - 1).toBeGreaterThanOrEqual(4);
  });

  it('shows a Float, a 64-bit integer and an array exactly', async () => {
    await renderTable([
      LineNodeIds.fillVolume,
      LineNodeIds.encoderPulses,
      LineNodeIds.nozzleOffsets,
    ]);

    expect(screen.getByText('500.1')).toBeVisible();
    expect(screen.getByText('9007199254740993')).toBeVisible();
    expect(screen.getByText('[0, 4, -3, 2, 0, -1]')).toBeVisible();
  });

  it('shows a Bad status by name and without a value', async () => {
    await renderTable([LineNodeIds.flowRate]);

    expect(getRow('FlowRate')).toHaveTextContent(/BadSensorFailure.*—l\/min$/);
  });

  it('marks values as stale while reconnecting', async () => {
    const { opcUaServer } = await renderTable([speedSetpoint]);

    await act(async () => opcUaServer.dropConnections());

    expect(getRow('SpeedSP')).toHaveTextContent(/1200Stale · rpm$/);
  });

  it('stops reading and says so when cyclic refresh is switched off', async () => {
    const { opcUaServer } = await renderTable([speedSetpoint]);

    await pressControl('Auto-refresh', 'switch');
    await advanceTime(5_000);

    expect(countValueReads(opcUaServer, speedSetpoint)).toBe(1);
    expect(getRow('SpeedSP')).toHaveTextContent(/1200Not live · rpm$/);
  });

  it('reads when the list is pulled', async () => {
    await renderTable([speedSetpoint], { cyclic: false });

    await act(async () => screen.getByTestId('tag-list').props.refreshControl.props.onRefresh());
    await advanceTime();

    expect(screen.getByText('1200')).toBeVisible();
  });
});

describe('load', () => {
  it('re-renders one row when one tag changes', async () => {
    const valueCellSpy = jest.spyOn(valueCellModule, 'TagValueCell');
    const { opcUaServer } = await renderTable([speedSetpoint, recipe, LineNodeIds.fillVolume]);
    // The fake stamps each value with the time of the read, which would change every row.
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await advanceTime(1_000);
    valueCellSpy.mockClear();

    opcUaServer.setValue(speedSetpoint, 1300);
    // One poll interval, and the tasks in which the rows render.
    await advanceTime(1_100);

    expect(valueCellSpy.mock.calls.map(([props]) => props.text)).toEqual(['1300']);
  });

  it('re-renders at most three rows in 100 ms while the list scrolls', async () => {
    const valueCellSpy = jest.spyOn(valueCellModule, 'TagValueCell');
    await renderTable(Object.keys(LINE_TAGS).slice(0, 12));
    const renderCounts = [];

    for (let elapsedMs = 0; elapsedMs < 2_000; elapsedMs += 100) {
      valueCellSpy.mockClear();
      await scrollList(100);
      renderCounts.push(valueCellSpy.mock.calls.length);
    }

    expect(Math.max(...renderCounts)).toBe(3);
  });

  it('sends no reads while another screen hides the table', async () => {
    const { opcUaServer } = await renderTable([speedSetpoint]);
    await pressControl('Add tags');
    const initialReadCount = opcUaServer.requests.read.length;

    await advanceTime(10_000);

    expect(opcUaServer.requests.read).toHaveLength(initialReadCount);
  });

  it('keeps the display on only while the table is visible', async () => {
    const { platform } = await renderTable([speedSetpoint]);
    expect(platform.device.wakeLockCount).toBe(1);

    await pressControl('Add tags');

    expect(platform.device.wakeLockCount).toBe(0);
  });
});

describe('editing', () => {
  it('renames a tag', async () => {
    await renderTable([speedSetpoint]);
    await openDetails('SpeedSP');
    await pressControl('Rename');
    await enterText('Name', 'Speed setpoint');

    await pressControl('Save');

    expect(getRow('Speed setpoint')).toHaveTextContent(/1200rpm$/);
  });

  it('stores a new order', async () => {
    const { platform } = await renderTable([speedSetpoint, recipe]);
    await pressControl('Table menu');
    await pressControl('Reorder tags');

    await pressControl('Move Recipe up');

    expect(readStoredWorkspace(platform).tags).toMatchObject([
      { label: 'SpeedSP', sortIndex: 1 },
      { label: 'Recipe', sortIndex: 0 },
    ]);
  });

  it('restores a deleted tag with Undo', async () => {
    await renderTable([speedSetpoint, recipe]);
    await openDetails('SpeedSP');
    await pressControl('Delete');
    expect(listLabels()).toEqual(['Recipe']);

    await pressControl('Undo');

    expect(getRow('SpeedSP')).toHaveTextContent(/1200rpm$/);
  });
});

describe('a tag whose NodeId now names another variable', () => {
  beforeEach(() => {
    const opcUaServer = new FakeOpcUaServer();
    reassignSpeedSetpointId(opcUaServer);
    return renderTable([speedSetpoint], { opcUaServer });
  });

  it('says so, without a value or a writable marker', () => {
    expect(getRow('SpeedSP')).toHaveTextContent('SpeedSPNode changed · tap to re-link—rpm');
    expect(within(getRow('SpeedSP')).queryByLabelText('Writable')).toBeNull();
  });

  it('cannot be written', async () => {
    await pressControl('SpeedSP');

    expect(screen.getByRole('button', { name: 'Write' })).toBeDisabled();
  });

  it('follows its path once the user re-links it by path', async () => {
    await pressControl('Re-link by path');
    await pressControl('Re-link 1 tag');

    expect(getRow('SpeedSP')).toHaveTextContent(/Good.*900$/);
  });

  it('follows the variable that the user chooses', async () => {
    await pressControl('SpeedSP');
    await pressControl('Choose the node');
    await pressControl('Expand Line1');
    await pressControl('Expand Capper');
    await pressControl('Choose HeadHeight');

    expect(getRow('SpeedSP')).toHaveTextContent(/212mm$/);
  });
});
