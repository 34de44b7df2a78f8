import type { Platform } from '@/platform/Platform';
import type { PubSubTransport } from '@/pubsub/PubSubTransport';
import type { NetworkMonitor } from '@/services/connection/NetworkMonitor';
import type { PromptQueue } from '@/services/connection/PromptQueue';
import type { SettingsRepository } from '@/services/storage/SettingsRepository';
import type { WorkspaceRepository } from '@/services/storage/WorkspaceRepository';

export interface PubSubContext {
  platform: Pick<Platform, 'appState' | 'crypto' | 'device' | 'secrets'>;
  transport: PubSubTransport;
  workspaceRepository: WorkspaceRepository;
  settingsRepository: SettingsRepository;
  networkMonitor: NetworkMonitor;
  promptQueue: PromptQueue;
}
