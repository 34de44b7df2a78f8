import { DataTypeCatalog } from '@/opcua/dataTypes/DataTypeCatalog';
import { NodeWidgetMonitor } from '@/services/dashboards/NodeWidgetMonitor';
import { createNodeWidgetStore } from '@/stores/nodeWidgetStore';

import { createLineServer } from './dashboardFixtures';
import { createConnectOptions } from './testClient';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';

/** Connects `client`, and returns it as the session of `server-1`. */
export async function openSession(client, endpointUrl = 'opc.tcp://127.0.0.1:4840') {
  const info = await client.connect(createConnectOptions(endpointUrl));
  return { serverId: 'server-1', client, info, dataTypes: new DataTypeCatalog(client) };
}

/** Returns a function that starts a `NodeWidgetMonitor`, which stops at the end of the test. */
export function setUpWidgetMonitors() {
  const monitors = [];
  afterEach(() => monitors.splice(0).forEach((monitor) => monitor.poller.stop()));

  return function startMonitor(session, widgets, server = createLineServer()) {
    const platform = createFakePlatform();
    const store = createNodeWidgetStore();
    const monitor = new NodeWidgetMonitor(platform, store);
    const configure = (changes = {}) => monitor.configure({ server, session, widgets, ...changes });
    monitors.push(monitor);
    configure();
    monitor.poller.start();
    const getReading = (widgetId = widgets[0].id) => store.getState().readings.get(widgetId);
    return { platform, store, configure, getReading };
  };
}
