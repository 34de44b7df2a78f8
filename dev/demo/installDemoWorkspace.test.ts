import { findBrokenReference } from '@/models/workspaces/findBrokenReference';
import { createRepositories } from '@/services/storage/createRepositories';

import { DEFAULT_DEMO_ADDRESSES } from './demoAddresses';
import { installDemoWorkspace } from './installDemoWorkspace';
import { startSimulator } from '../../tests/support/startSimulator';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { nodeTcp } from '../node/nodeTcp';

it('stores a consistent workspace with tags and one dashboard of each kind', async () => {
  const simulator = await startSimulator({ hasCompanionMachines: true });
  const platform = createFakePlatform({ tcp: nodeTcp });
  const addresses = { ...DEFAULT_DEMO_ADDRESSES, endpointUrl: simulator.endpointUrl };

  await installDemoWorkspace(platform, addresses).finally(() => simulator.stop());

  const { workspaceRepository } = await createRepositories(platform);
  const document = workspaceRepository.store.getState().activeDocument;
  expect(document.tags).toHaveLength(20);
  expect(document.dashboards.map(({ kind }) => kind)).toEqual(['pubsub', 'packml', 'robotics']);
  expect(findBrokenReference(document)).toBeUndefined();
});
