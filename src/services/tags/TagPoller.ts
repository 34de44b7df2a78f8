import type { ServerSession } from '@/models/connection/ServerSession';
import { describeRequestError } from '@/models/describeRequestError';
import { isSameStoredNode } from '@/models/storedNodes';
import type { TrendUpdate } from '@/models/tags/tagReading';
import type { AppStateProvider } from '@/platform/device';
import { createTagValueStore, type TagValueState } from '@/stores/tagValueStore';

import {
  listRetypedTags,
  type PolledTag,
  removeOutdatedLinks,
  type TagSource,
  updateLinks,
  updateValues,
} from './updateReadings';

/** Values stop being live when a poll has taken this long. */
export const OVERDUE_TIMEOUT_MS = 2_000;
/** A PLC may create nodes, or reassign their NodeIds, during a session. */
export const RELINK_INTERVAL_MS = 15_000;
/** Keeps the verification of a large table from delaying any one poll. */
const MAX_VERIFIED_TAGS_PER_POLL = 100;
/** Leaves time for the UI and for other requests when a poll takes longer than `pollMs`. */
const MIN_POLL_GAP_MS = 50;

interface TagPollerOptions extends Omit<TagSource, 'session'> {
  session: ServerSession | null;
  pollMs: number;
  /** When false, tags are resolved, but only a requested or newly added tag is read. */
  isCyclic: boolean;
}

/**
 * Reads the tags of one screen from one server, between `start` and `stop` and only in the
 * foreground. A poll starts only after the previous one has ended.
 */
export class TagPoller {
  readonly store = createTagValueStore();

  private options: TagPollerOptions | null = null;
  /** Set between `start` and `stop`. */
  private unsubscribeFromAppState: (() => void) | null = null;
  /** Incremented by every change that makes the result of the active poll obsolete. */
  private revision = 0;
  private activePoll: Promise<void> = Promise.resolve();
  private queuedPoll: Promise<void> | null = null;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private overdueTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly requestedTagIds = new Set<string>();
  /** The tags whose links the next cyclic polls verify. */
  private verificationQueue: PolledTag[] = [];
  /** Verified by the next cyclic poll, in addition to the head of `verificationQueue`. */
  private retypedTags: PolledTag[] = [];
  private nextRelinkTimeMs = 0;
  private wasInterrupted = false;

  constructor(private readonly appState: AppStateProvider) {}

  configure(options: TagPollerOptions): void {
    const previous = this.options;
    this.options = options;
    this.revision++;
    if (previous && previous.tags !== options.tags) this.applyTagChanges(previous, options);
    if (previous?.session !== options.session || !options.isCyclic) this.interruptPolling();
    void this.requestPoll();
  }

  start(): void {
    this.unsubscribeFromAppState ??= this.appState.subscribeToChanges((isForeground) =>
      isForeground ? void this.requestPoll() : this.interruptPolling(),
    );
    void this.requestPoll();
  }

  stop(): void {
    this.unsubscribeFromAppState?.();
    this.unsubscribeFromAppState = null;
    this.interruptPolling();
  }

  /** Reads the tags with `tagIds`, by default all, also when `isCyclic` is false. Never rejects. */
  readTags(tagIds = this.options?.tags.map(({ id }) => id) ?? []): Promise<void> {
    for (const tagId of tagIds) this.requestedTagIds.add(tagId);
    this.nextRelinkTimeMs = 0;
    return this.requestPoll();
  }

  /** Discards all links and values, after the server's nodes have changed within a session. */
  relinkTags(): Promise<void> {
    this.interruptPolling();
    this.store.setState({ readings: new Map(), lastReadTimeMs: null });
    return this.requestPoll();
  }

  /** Drops the readings of removed and re-linked tags, and requests the values of new ones. */
  private applyTagChanges(previous: TagPollerOptions, next: TagPollerOptions): void {
    const previousTags = new Map(previous.tags.map((tag) => [tag.id, tag]));
    const unchangedIds = new Set<string>();
    for (const tag of next.tags) {
      const previousTag = previousTags.get(tag.id);
      if (previousTag && isSameStoredNode(previousTag, tag)) unchangedIds.add(tag.id);
      else this.requestedTagIds.add(tag.id);
    }
    this.store.setState(({ readings }) => ({
      readings: new Map([...readings].filter(([tagId]) => unchangedIds.has(tagId))),
    }));
  }

  private interruptPolling(): void {
    clearTimeout(this.pollTimer);
    clearTimeout(this.overdueTimer);
    this.revision++;
    this.verificationQueue = [];
    this.nextRelinkTimeMs = 0;
    this.wasInterrupted = true;
    this.store.setState({ isLive: false, errorMessage: null });
  }

  /** All requests during one poll share the next poll. */
  private requestPoll(): Promise<void> {
    this.queuedPoll ??= this.activePoll.then(() => {
      this.queuedPoll = null;
      this.activePoll = this.runPoll();
      return this.activePoll;
    });
    return this.queuedPoll;
  }

  private async runPoll(): Promise<void> {
    clearTimeout(this.pollTimer);
    const { options, revision } = this;
    const session = options?.session;
    if (!options || !session || !this.isActive()) return;

    const startTimeMs = performance.now();
    const isRelinkDue = startTimeMs >= this.nextRelinkTimeMs;
    this.overdueTimer = setTimeout(() => this.markOverdue(), OVERDUE_TIMEOUT_MS);
    const changes = await this.readChanges({ ...options, session }, isRelinkDue).catch(
      (error: unknown) => ({ isLive: false, errorMessage: describeRequestError(error) }),
    );
    clearTimeout(this.overdueTimer);
    if (revision !== this.revision) return;

    // A queued poll may have been requested for the same tags after this one had read them.
    if (!this.queuedPoll) this.requestedTagIds.clear();
    if (isRelinkDue && changes.errorMessage === null) {
      this.nextRelinkTimeMs = startTimeMs + RELINK_INTERVAL_MS;
    }
    this.wasInterrupted = !changes.isLive;
    if (options.isCyclic) this.schedulePoll(startTimeMs + options.pollMs);
    this.store.setState(changes);
  }

  private async readChanges(
    options: TagPollerOptions & TagSource,
    isRelinkDue: boolean,
  ): Promise<TagValueState> {
    const { isCyclic, tags } = options;
    const previous = this.store.getState();
    const dueTags = isCyclic ? tags : tags.filter(({ id }) => this.requestedTagIds.has(id));
    const verifiedReadings = await removeOutdatedLinks(
      { ...options, tags: isCyclic ? this.dequeueTagsToVerify(tags, isRelinkDue) : dueTags },
      previous.readings,
    );
    const linkedReadings = await updateLinks(options, verifiedReadings, isRelinkDue);
    const source = { ...options, tags: dueTags };
    const readings = await updateValues(source, linkedReadings, this.getTrendUpdate(isCyclic));
    this.retypedTags = listRetypedTags(dueTags, linkedReadings, readings);
    return {
      readings,
      isLive: isCyclic,
      errorMessage: null,
      lastReadTimeMs: dueTags.length === tags.length ? Date.now() : previous.lastReadTimeMs,
    };
  }

  private dequeueTagsToVerify(tags: readonly PolledTag[], isRelinkDue: boolean): PolledTag[] {
    if (isRelinkDue && this.verificationQueue.length === 0) this.verificationQueue = [...tags];
    return [...this.retypedTags, ...this.verificationQueue.splice(0, MAX_VERIFIED_TAGS_PER_POLL)];
  }

  private getTrendUpdate(isCyclic: boolean): TrendUpdate {
    if (!isCyclic) return 'clear';
    return this.wasInterrupted ? 'resume' : 'append';
  }

  private schedulePoll(dueTimeMs: number): void {
    const delayMs = Math.max(dueTimeMs - performance.now(), MIN_POLL_GAP_MS);
    this.pollTimer = setTimeout(() => void this.requestPoll(), delayMs);
  }

  private isActive(): boolean {
    return this.unsubscribeFromAppState !== null && this.appState.isForeground();
  }

  private markOverdue(): void {
    this.store.setState({ isLive: false, errorMessage: 'The server is slow to answer.' });
  }
}
