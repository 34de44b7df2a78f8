import type { OpcUaClient } from '@/opcua/OpcUaClient';
import type { Platform } from '@/platform/Platform';
import type { ClientCertificateManager } from '@/services/certificates/ClientCertificateManager';
import type { SettingsRepository } from '@/services/storage/SettingsRepository';
import type { WorkspaceRepository } from '@/services/storage/WorkspaceRepository';

import type { NetworkMonitor } from './NetworkMonitor';
import type { PromptQueue } from './PromptQueue';

export interface ConnectionContext {
  platform: Pick<Platform, 'appState' | 'crypto' | 'secrets'>;
  settingsRepository: SettingsRepository;
  workspaceRepository: WorkspaceRepository;
  networkMonitor: NetworkMonitor;
  promptQueue: PromptQueue;
  clientCertificateManager: ClientCertificateManager;
  createClient(): OpcUaClient;
}
