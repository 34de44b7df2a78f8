import { UserError } from '@/lib/UserError';
import type { WriterAddress } from '@/models/pubsub/fieldAddress';
import { addMissingFields, remapFields } from '@/models/pubsub/fieldEdits';
import type { PubSubField, PubSubSource } from '@/models/records/pubSub';
import type { WorkspaceDocument } from '@/models/records/workspace';
import type { DataSetLayout } from '@/pubsub/messages';
import { createPubSubStore, type DiscoveredField } from '@/stores/pubSubStore';

import { AlarmLog } from './AlarmLog';
import { collectTrends, createSnapshot } from './createSnapshot';
import { LiveFieldTable } from './LiveFieldTable';
import { ProcessingBudget } from './ProcessingBudget';
import type { PubSubContext } from './PubSubContext';
import { updateSource } from './sourceSecrets';
import { SourceSession } from './SourceSession';

const STORE_UPDATE_INTERVAL_MS = 100;
/** Trends and message rates are sampled at every fifth store update. */
const SAMPLING_INTERVAL_COUNT = 5;

function serializeSettings(source: PubSubSource): string {
  const entries = Object.entries({ ...source, name: undefined, requiresManualConnect: undefined });
  return JSON.stringify(entries.filter(([, value]) => value !== undefined).sort());
}

/**
 * Receives the sources of the active workspace. Each message updates mutable state and is checked
 * against the thresholds; `store` takes a snapshot of that state ten times a second.
 */
export class PubSubReceiver {
  readonly store = createPubSubStore();

  private readonly alarmLog: AlarmLog;
  private readonly processingBudget = new ProcessingBudget();
  private readonly unsubscribeFunctions: (() => void)[];
  /** By source id. */
  private readonly sessions = new Map<string, SourceSession>();
  /** Whether each source should run, by its id. Absent until a screen or the user decides. */
  private readonly isStartedById = new Map<string, boolean>();
  private readonly liveFields = new LiveFieldTable(() =>
    [...this.sessions.values()].flatMap(({ reader }) => reader.listReaders()),
  );
  private trends = this.store.getState().trends;
  private document: WorkspaceDocument | null = null;
  private updateTimer: ReturnType<typeof setInterval> | null = null;
  private intervalCount = 0;

  constructor(private readonly context: PubSubContext) {
    const { platform, workspaceRepository, settingsRepository, networkMonitor } = context;
    this.alarmLog = new AlarmLog(platform.device);
    this.unsubscribeFunctions = [
      workspaceRepository.store.subscribe(() => this.syncWorkspace()),
      platform.appState.subscribeToChanges((isForeground) => this.handleAppState(isForeground)),
      networkMonitor.store.subscribe(({ interfaces }) => {
        this.sessions.forEach(({ connection }) => connection.handleNetworkChange(interfaces));
      }),
      settingsRepository.store.subscribe((settings, previousSettings) => {
        if (settings.securityMode !== previousSettings.securityMode) this.recheckBrokers();
      }),
    ];
    this.syncWorkspace();
  }

  /** Starts the sources that a screen needs, except those that are stopped or newly imported. */
  requestSources(sourceIds: readonly string[]): void {
    for (const sourceId of sourceIds) {
      const isImported = this.sessions.get(sourceId)?.source.requiresManualConnect;
      if (!isImported && !this.isStartedById.has(sourceId)) this.startSource(sourceId);
    }
  }

  /** Starts or retries a source at the user's request. */
  startSource(sourceId: string): void {
    const session = this.sessions.get(sourceId);
    if (!session) return;
    if (session.source.requiresManualConnect) {
      updateSource(this.context, session.source, { requiresManualConnect: undefined });
    }
    this.isStartedById.set(sourceId, true);
    session.connection.resetInterface();
    this.openIfStarted(session);
  }

  stopSource(sourceId: string): void {
    this.isStartedById.set(sourceId, false);
    this.sessions.get(sourceId)?.connection.close();
  }

  /** Sets the counts of lost, unreadable and dropped messages to zero. */
  resetCounts(sourceId: string): void {
    this.sessions.get(sourceId)?.reader.counters.resetFaults();
    this.updateStore();
  }

  /**
   * Returns the record of each field, and creates the missing ones in one workspace update. Throws a
   * `UserError` when a limit refuses that update.
   */
  saveFields(fields: readonly DiscoveredField[]): PubSubField[] {
    const { platform, workspaceRepository } = this.context;
    if (!this.document) return [];
    const contents = fields.map(({ record }) => record);
    const { document, records } = addMissingFields(this.document, contents, () =>
      platform.crypto.createUuid(),
    );
    workspaceRepository.updateWorkspace(document.workspace.id, () => document);
    return records;
  }

  stop(): void {
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.sessions.forEach((_session, sourceId) => this.removeSession(sourceId));
  }

  private syncWorkspace(): void {
    const previousDocument = this.document;
    this.document = this.context.workspaceRepository.store.getState().activeDocument;
    const { sources = [], fields = [], workspace } = this.document ?? {};
    if (sources === previousDocument?.sources && fields === previousDocument.fields) return;
    if (workspace?.id !== previousDocument?.workspace.id) this.alarmLog.clearEntries();

    for (const sourceId of this.sessions.keys()) {
      if (!sources.some(({ id }) => id === sourceId)) this.removeSession(sourceId);
    }
    for (const source of sources) {
      this.syncSession(
        source,
        fields.filter(({ sourceId }) => sourceId === source.id),
      );
    }
    this.liveFields.requestRebuild();
    this.trends = collectTrends(this.trends, this.sessions.values());
    this.updateStore();
  }

  private syncSession(source: PubSubSource, records: PubSubField[]): void {
    const previousSession = this.sessions.get(source.id);
    if (
      previousSession &&
      serializeSettings(previousSession.source) === serializeSettings(source)
    ) {
      previousSession.reader.setRecords(records);
      return;
    }
    previousSession?.connection.close();
    const session = new SourceSession(source, {
      ...this.context,
      crypto: this.context.platform.crypto,
      alarmLog: this.alarmLog,
      liveFields: this.liveFields,
      processingBudget: this.processingBudget,
      onStatusChanged: () => this.handleStatusChange(),
      onMetadataApplied: (address, metadata) => this.remapRecords(source, address, metadata),
    });
    session.reader.setRecords(records);
    this.sessions.set(source.id, session);
    this.openIfStarted(session);
  }

  private removeSession(sourceId: string): void {
    this.sessions.get(sourceId)?.connection.close();
    this.sessions.delete(sourceId);
    this.isStartedById.delete(sourceId);
  }

  private remapRecords(
    source: PubSubSource,
    address: WriterAddress,
    metadata: DataSetLayout,
  ): void {
    try {
      this.context.workspaceRepository.updateWorkspace(source.workspaceId, (document) =>
        remapFields(document, address, metadata),
      );
    } catch (error) {
      // In a workspace at its size limit the records keep their version, and show as missing.
      if (!(error instanceof UserError)) throw error;
    }
  }

  private openIfStarted({ source, connection }: SourceSession): void {
    if (this.isStartedById.get(source.id) && this.context.platform.appState.isForeground()) {
      connection.open();
    }
  }

  private handleAppState(isForeground: boolean): void {
    for (const session of this.listSessionsWithoutError()) {
      if (isForeground) this.openIfStarted(session);
      else session.connection.close();
    }
  }

  private recheckBrokers(): void {
    for (const session of this.listSessionsWithoutError()) {
      if (session.source.transport === 'mqtt') this.openIfStarted(session);
    }
  }

  /** Only the user restarts a source after an error such as a wrong password. */
  private listSessionsWithoutError(): SourceSession[] {
    return [...this.sessions.values()].filter(
      ({ connection }) => connection.status.state !== 'error',
    );
  }

  private handleStatusChange(): void {
    const isAnyOpen = [...this.sessions.values()].some((session) => session.isOpen);
    if (isAnyOpen) {
      this.updateTimer ??= setInterval(() => this.handleInterval(), STORE_UPDATE_INTERVAL_MS);
    } else if (this.updateTimer !== null) {
      clearInterval(this.updateTimer);
      this.updateTimer = null;
    }
    this.updateStore();
  }

  private handleInterval(): void {
    if (this.intervalCount++ % SAMPLING_INTERVAL_COUNT === 0) this.sampleSessions();
    this.updateStore();
  }

  private sampleSessions(): void {
    const nowMs = performance.now();
    for (const session of this.sessions.values()) {
      session.rejoinAfterTimeout(nowMs);
      if (session.isOpen) session.reader.takeSamples(nowMs);
    }
    this.trends = collectTrends(this.trends, this.sessions.values());
  }

  private updateStore(): void {
    const { liveFields, trends, alarmLog } = this;
    const inputs = { sessions: [...this.sessions.values()], liveFields, trends, alarmLog };
    this.store.setState((state) => createSnapshot(state, inputs, performance.now()));
  }
}
