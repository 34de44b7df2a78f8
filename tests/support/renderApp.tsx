import { act, fireEvent, screen } from '@testing-library/react-native';
import { getMockContext, renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/layout/AppProviders';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { FakeOpcUaClient } from '../../dev/fakes/FakeOpcUaClient';
import { FakeOpcUaServer } from '../../dev/fakes/FakeOpcUaServer';
import { FakePubSubTransport } from '../../dev/fakes/FakePubSubTransport';

// With a cold Jest cache, transforming the app takes longer than the timeout of one test.
const loadRoute = getMockContext('./app');
loadRoute.keys().forEach((routePath) => loadRoute(routePath));

/** Advances the fake timers, and flushes the promises and renders that result. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Starts the whole app at `url` under fake timers. To simulate a restart, call `screen.unmount()`
 * and pass the returned `platform` to a second call.
 */
export async function renderApp({
  url = '/',
  platform = createFakePlatform(),
  opcUaServer = new FakeOpcUaServer(),
  pubSubTransport = new FakePubSubTransport(),
} = {}) {
  const dependencies = {
    platform,
    createOpcUaClient: () => new FakeOpcUaClient(opcUaServer),
    createPubSubTransport: () => pubSubTransport,
  };
  const { getPathname } = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders dependencies={dependencies}>{children}</AppProviders>,
  });
  await advanceTime();
  return { platform, opcUaServer, pubSubTransport, getPathname };
}

/** Presses the control with the accessible `name`, and waits for the immediate consequences. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

/** Replaces the text of the input with the accessible `label`. */
export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
