import { NodeWidgetMonitor } from '@/services/dashboards/NodeWidgetMonitor';
import { createNodeWidgetStore } from '@/stores/nodeWidgetStore';

import { createLineServer } from './dashboardFixtures';
import { createFakePlatform } from '../../dev/fakes/createFakePlatform';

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
