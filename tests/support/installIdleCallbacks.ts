/** Stands in for React Native's idle callbacks, which Node lacks. The thread is idle after `delayMs`. */
export function installIdleCallbacks(delayMs = 0): void {
  globalThis.requestIdleCallback = (callback) => setTimeout(callback, delayMs);
  globalThis.cancelIdleCallback = (handle) => clearTimeout(handle);
}
