import { screen } from '@testing-library/react-native';

import { createSeededPlatform } from './createSeededPlatform';
import { DASHBOARD_URL } from './dashboardFixtures';
import { encodeDoubles } from './pubSubFixtures';
import { advanceTime, renderApp } from './renderApp';

/** Opens `url` of `workspace` in development mode, in which a server needs no trust decision. */
export async function renderDashboard(workspace, url = DASHBOARD_URL) {
  const platform = createSeededPlatform([workspace], { securityMode: 'development' });
  const app = await renderApp({ url, platform });
  await advanceTime();
  return {
    ...app,
    /** Publishes each list of field values as one message, and waits for the store update. */
    async publishValues(...valueLists) {
      valueLists.forEach((values) => app.pubSubTransport.publishBytes(encodeDoubles(values)));
      await advanceTime(100);
    },
  };
}

export function getWidget(label) {
  return screen.getByTestId(`widget-${label}`);
}
