import type { Server } from '@/models/records/server';
import type { Settings } from '@/models/records/settings';
import { updateServerRecord } from '@/services/connection/updateServerRecord';
import { DISCONNECTED_STATE } from '@/stores/connectionStore';

import { createServerPlatform } from './connectionFixtures';
import { startConnectionServices } from './startConnectionServices';
import { createTestServer } from './workspaceFixtures';

export const SERVER_ID = 'server-1';

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/**
 * Installs fake timers, and returns a function that starts the services for `SERVER_ID` on the
 * fakes. The default mode is development, so that only tests about trust meet its prompt.
 */
export function setUpConnectionTests() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  return async (server: Partial<Server> = {}, settings: Partial<Settings> = {}) => {
    const platform = createServerPlatform(server, { securityMode: 'development', ...settings });
    const services = await startConnectionServices(platform);
    const { connectionManager, promptQueue, workspaceRepository, settingsRepository } = services;
    const getPrompts = () => promptQueue.store.getState().prompts;
    return {
      ...services,
      getPrompts,
      getConnection: () =>
        connectionManager.store.getState().connections[SERVER_ID] ?? DISCONNECTED_STATE,
      getServer: () => workspaceRepository.store.getState().documents[0].servers[0],
      getSettings: () => settingsRepository.store.getState(),
      getConnectCount: () => services.opcUaServer.requests.connect.length,
      async requestConnection() {
        connectionManager.requestConnection(SERVER_ID);
        await flushPromises();
      },
      async answerPrompt(answer: true | string | null) {
        getPrompts()[0].answer(answer as never);
        await flushPromises();
      },
      async updateServer(changes: Partial<Server>) {
        updateServerRecord(workspaceRepository, createTestServer(), changes);
        await flushPromises();
      },
      async updateSettings(changes: Partial<Settings>) {
        settingsRepository.updateSettings(changes);
        await flushPromises();
      },
    };
  };
}
