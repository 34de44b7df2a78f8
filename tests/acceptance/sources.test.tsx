import { act, screen } from '@testing-library/react-native';

import * as FieldValueModule from '@/components/sources/FieldValue';

import { createSeededPlatform } from '../support/createSeededPlatform';
import {
  createFieldRecord,
  createMulticastSource,
  encodeDoubles,
  encodeFieldNames,
} from '../support/pubSubFixtures';
import { advanceTime, enterText, pressControl, renderApp } from '../support/renderApp';
import { createTestWorkspace } from '../support/workspaceFixtures';

async function openSource({ url = '/source/source-1', fields = [] } = {}) {
  const platform = createSeededPlatform([
    createTestWorkspace({ sources: [createMulticastSource()], fields }),
  ]);
  const app = await renderApp({ url, platform });
  await screen.findByText('Waiting for data');

  async function publishMessages(...messages) {
    act(() => messages.forEach((bytes) => app.pubSubTransport.publishBytes(bytes)));
    await advanceTime(100);
  }
  async function replayRecording(encoding, name) {
    act(() => app.pubSubTransport.replayRecording(encoding, name));
    await advanceTime(100);
  }
  return { ...app, publishMessages, replayRecording };
}

describe('source list', () => {
  it('shows the receive state and the active alarms', async () => {
    const { publishMessages } = await openSource({
      url: '/sources',
      fields: [createFieldRecord({ highAlarm: 80 })],
    });

    await publishMessages(encodeDoubles([85]));

    expect(screen.getByRole('button', { name: /^Line multicast/ })).toHaveTextContent(
      /Receiving.*1 alarm/,
    );
  });

  it('deletes a source after confirmation', async () => {
    await openSource({ url: '/sources' });

    await pressControl('Menu for Line multicast');
    await pressControl('Delete');
    await pressControl('Delete source');

    expect(screen.getByText('Listen to a publisher')).toBeOnTheScreen();
  });
});

describe('source detail', () => {
  it('lists the received fields under their writer', async () => {
    const { replayRecording } = await openSource();

    await replayRecording('uadp', 'temp-85');

    expect(screen.getByText('Publisher 2234 · Group 100 · Writer 62541')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Field 1/ })).toHaveTextContent(/85\.0/);
  });

  it('shows the age of a stale field', async () => {
    const { publishMessages } = await openSource();
    await publishMessages(encodeDoubles([85]));

    await advanceTime(14_000);

    expect(screen.getByText('Stale 14 s')).toBeOnTheScreen();
  });

  it('stops receiving at the press of a button', async () => {
    const { pubSubTransport } = await openSource();

    await pressControl('Stop receiving');

    expect(screen.getByText('This source is stopped')).toBeOnTheScreen();
    expect(pubSubTransport.openReceiverCount).toBe(0);
  });

  it('explains the last unreadable message', async () => {
    const { replayRecording } = await openSource();

    await replayRecording('json', 'minimal-temp-85');

    expect(screen.getByText(/If the publisher sends JSON, change the encoding/)).toBeOnTheScreen();
  });

  it('re-renders only the row of a changed field', async () => {
    const renderSpy = jest.spyOn(FieldValueModule, 'FieldValue');
    const { publishMessages } = await openSource();
    await publishMessages(encodeDoubles([1, 2, 3]));
    renderSpy.mockClear();

    await publishMessages(encodeDoubles([1, 20, 3]));

    expect(renderSpy.mock.calls.map(([{ liveField }]) => liveField.dataValue.value)).toEqual([20]);
    renderSpy.mockRestore();
  });

  it('builds a dashboard from the selected fields', async () => {
    const { publishMessages, getPathname } = await openSource();
    await publishMessages(encodeFieldNames(['Temp', 'Flow']), encodeDoubles([85, 412]));

    await pressControl('New dashboard');
    await pressControl(/Flow/, 'checkbox');
    await pressControl('Build dashboard');

    expect(getPathname()).toMatch(/^\/dashboard\//);
    expect(screen.queryByText('Temp')).not.toBeOnTheScreen();
  });

  it('decodes RawData once the user has entered its layout', async () => {
    const { replayRecording } = await openSource();
    await replayRecording('uadp', 'raw-data-fixed-layout');

    await pressControl('Enter layout');
    await pressControl('Add field');
    await enterText('Name', 'Temp');
    await pressControl('Add');
    await pressControl('Save layout');
    await replayRecording('uadp', 'raw-data-fixed-layout');

    expect(screen.getByRole('button', { name: /Temp/ })).toHaveTextContent(/Float.*85\.0/);
  });
});

describe('field settings', () => {
  beforeEach(async () => {
    const { publishMessages } = await openSource();
    await publishMessages(encodeDoubles([85]));
    await pressControl(/Field 1/);
  });

  it('names a field and applies its threshold to the current value', async () => {
    await enterText('Name', 'Temp');
    await enterText('High alarm', '80,5');
    await pressControl('Save');

    expect(screen.getByRole('button', { name: /Temp/ })).toHaveTextContent(
      /High.*high alarm 80\.5/,
    );
  });

  it('refuses a high alarm that is not above the low alarm', async () => {
    await enterText('Low alarm', '80');
    await enterText('High alarm', '20');
    await pressControl('Save');

    expect(screen.getByText('Must be above the low alarm')).toBeOnTheScreen();
  });
});
