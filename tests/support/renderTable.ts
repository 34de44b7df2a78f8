import { screen } from '@testing-library/react-native';

import { createSeededPlatform } from './createSeededPlatform';
import { advanceTime, renderApp } from './renderApp';
import { createLineTag, createTableWorkspace } from './tagFixtures';
import { FakeOpcUaServer } from '../../dev/fakes/FakeOpcUaServer';

/** Starts the connected app with a table that holds the variables with `nodeIds`. */
export async function renderTable(
  nodeIds: string[],
  { url = '/table/table-1', cyclic = true, opcUaServer = new FakeOpcUaServer() } = {},
) {
  const tags = nodeIds.map((nodeId) => createLineTag(nodeId));
  const workspace = createTableWorkspace(tags, { cyclic });
  const platform = createSeededPlatform([workspace], { securityMode: 'development' });
  const app = await renderApp({ url, platform, opcUaServer });
  await advanceTime();
  return app;
}

/** Returns the row of the Monitor Table or the Node Browser whose text starts with `name`. */
export function getRow(name: string) {
  return screen.getByRole('button', { name });
}
