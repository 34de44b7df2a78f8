import { EventEmitter } from 'node:events';

import { MockTcpSocketsModule } from './MockTcpSocketsModule';

/** Carries the events of every native module, as React Native's device event emitter does. */
export const deviceEvents = new EventEmitter().setMaxListeners(0);

/** Native events are asynchronous and, unlike Node's, an unobserved `error` event does not throw. */
export function sendDeviceEvent(eventName: string, event: object) {
  setImmediate(() => deviceEvents.listeners(eventName).forEach((listener) => listener(event)));
}

function addListener(eventName: string, listener: (event: unknown) => void) {
  deviceEvents.on(eventName, listener);
  return { remove: () => deviceEvents.off(eventName, listener) };
}

export const Platform: { OS: 'android' | 'ios' } = { OS: 'android' };

export const AppState = { currentState: 'active', addEventListener: addListener };

export const NativeModules = {
  TcpSockets: new MockTcpSocketsModule(Platform, sendDeviceEvent),
  RNCNetInfo: {
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
};

export class NativeEventEmitter {
  addListener = addListener;
}

/** Only react-native-quick-base64 loads a TurboModule in these tests. */
export const TurboModuleRegistry = {
  getEnforcing: () => ({
    base64FromArrayBuffer: (buffer: ArrayBuffer) => Buffer.from(buffer).toString('base64'),
    base64ToArrayBuffer: (base64: string) => new Uint8Array(Buffer.from(base64, 'base64')).buffer,
  }),
};
