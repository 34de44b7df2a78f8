import { z } from 'zod';

import { RecordStorage } from './RecordStorage';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';

const schema = z.object({ schemaVersion: z.literal(1), name: z.string() });
const NO_SECRETS = { previous: [], next: [] };

function createStorage(storedText?: string) {
  const platform = createFakePlatform();
  if (storedText !== undefined) platform.storage.entries.set('key', storedText);
  return { ...platform, recordStorage: new RecordStorage(platform) };
}

describe('reading', () => {
  it.each([
    ['truncated JSON', '{"schemaVersion":1,"na', 'corrupt'],
    ['a schema violation', '{"schemaVersion":1,"name":5}', 'corrupt'],
    ['a newer version', '{"schemaVersion":2}', 'newerVersion'],
  ])('reports %s with its text', async (_, text, reason) => {
    const { recordStorage } = createStorage(text);

    expect(await recordStorage.readEntry('key', schema, 1)).toBeNull();
    expect(recordStorage.store.getState().unreadableEntries).toEqual([
      { key: 'key', reason, text },
    ]);
  });

  it('reports a read that the device fails', async () => {
    const { recordStorage, storage } = createStorage('{}');
    storage.shouldFailReads = true;

    await recordStorage.readEntry('key', schema, 1);

    expect(recordStorage.store.getState().unreadableEntries[0].reason).toBe('readFailed');
  });
});

describe('writing', () => {
  it('never overwrites an unreadable entry', async () => {
    const { recordStorage, storage } = createStorage('{"schemaVersion":2}');
    await recordStorage.readEntry('key', schema, 1);

    recordStorage.writeEntry('key', 'new', NO_SECRETS);
    await recordStorage.flushWrites();

    expect(storage.entries.get('key')).toBe('{"schemaVersion":2}');
    expect(recordStorage.store.getState().hasFailedWrite).toBe(true);
  });

  it('completes the blocked write once the unreadable entry is deleted', async () => {
    const { recordStorage, storage } = createStorage('corrupt');
    await recordStorage.readEntry('key', schema, 1);
    recordStorage.writeEntry('key', 'new', NO_SECRETS);

    await recordStorage.deleteUnreadableEntry('key');

    expect(storage.entries.get('key')).toBe('new');
  });

  it('keeps a write pending while storage is full', async () => {
    const { recordStorage, storage } = createStorage('old');
    storage.shouldFailWrites = true;
    recordStorage.writeEntry('key', 'new', NO_SECRETS);
    await recordStorage.flushWrites();

    storage.shouldFailWrites = false;
    await recordStorage.flushWrites();

    expect(storage.entries.get('key')).toBe('new');
    expect(recordStorage.store.getState().hasFailedWrite).toBe(false);
  });

  it('writes only the latest of several changes', async () => {
    const { recordStorage, storage } = createStorage();
    const setItem = jest.spyOn(storage, 'setItem');

    ['first', 'second', 'third'].forEach((text) =>
      recordStorage.writeEntry('key', text, NO_SECRETS),
    );
    await recordStorage.flushWrites();

    expect(setItem.mock.calls).toEqual([['key', 'third']]);
  });

  it('writes a change that arrives during a write', async () => {
    const { recordStorage, storage } = createStorage();
    jest
      .spyOn(storage, 'setItem')
      .mockImplementationOnce(async () => recordStorage.writeEntry('key', 'second', NO_SECRETS));

    recordStorage.writeEntry('key', 'first', NO_SECRETS);
    await recordStorage.flushWrites();

    expect(storage.entries.get('key')).toBe('second');
  });
});

describe('secrets', () => {
  it('keeps the old secret when the save is interrupted', async () => {
    const { recordStorage, storage, secrets } = createStorage('old');
    secrets.entries.set('old-ref', 'password');
    jest.spyOn(storage, 'setItem').mockReturnValue(new Promise(() => {}));

    recordStorage.writeEntry('key', 'new', { previous: ['old-ref'], next: [] });
    await new Promise(setImmediate);

    expect(secrets.entries.has('old-ref')).toBe(true);
  });

  it('deletes the obsolete secrets of every coalesced change', async () => {
    const { recordStorage, secrets } = createStorage();
    ['ref-1', 'ref-2', 'ref-3'].forEach((secretRef) => secrets.entries.set(secretRef, 'password'));

    recordStorage.writeEntry('key', 'second', { previous: ['ref-1'], next: ['ref-2'] });
    recordStorage.writeEntry('key', 'third', { previous: ['ref-2'], next: ['ref-3'] });
    await recordStorage.flushWrites();

    expect([...secrets.entries.keys()]).toEqual(['ref-3']);
  });
});
