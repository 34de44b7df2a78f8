import { addDashboard } from '@/models/dashboards/dashboardEdits';
import { BuiltInType } from '@/opcua/builtInTypes';

import { createFieldRecord, createUdpSource } from './pubSubFixtures';
import { createTestServer, createTestWorkspace } from './workspaceFixtures';
import { NamespaceUris } from '../../dev/simulator/model/nodeIds';

export const DASHBOARD_URL = '/dashboard/dashboard-1';

function createIdGenerator() {
  let idCount = 0;
  return () => `id-${++idCount}`;
}

export function createDataValue(value, overrides = {}) {
  const timestamps = { sourceTimestampMs: null, serverTimestampMs: null };
  return { builtInType: BuiltInType.Double, value, statusCode: 0, ...timestamps, ...overrides };
}

/** The records of consecutive UADP fields, from the thresholds by name. Each id is the name. */
export function createFieldRecords(thresholdsByName) {
  return Object.entries(thresholdsByName).map(([name, thresholds], payloadKey) =>
    createFieldRecord({ id: name, name, payloadKey, ...thresholds }),
  );
}

/** A template bound to the record of `createFieldRecords` with `name`. */
export function createFieldWidget(type, name, overrides = {}) {
  const binding = { kind: 'field', sourceId: 'source-1', fieldId: name };
  return { type, label: name, binding, decimals: 1, ...overrides };
}

export function createNodeBinding(nodeId, overrides = {}) {
  return { kind: 'node', serverId: 'server-1', nodeId, browsePath: null, ...overrides };
}

export function createNodeWidget(type, label, nodeId, bindingOverrides = {}) {
  return { type, label, binding: createNodeBinding(nodeId, bindingOverrides), decimals: 1 };
}

export const ALARM_LOG_WIDGET = {
  type: 'eventLog',
  label: 'Alarm log',
  binding: null,
  decimals: 1,
};

/** A server whose stored NodeIds equal those of the simulator's model. */
export function createLineServer(overrides = {}) {
  return createTestServer({ namespaceUris: Object.values(NamespaceUris), ...overrides });
}

/**
 * A workspace with `server-1`, `source-1`, the fields Temp (20 to 80) and Pressure, and
 * `dashboard-1`. `widgetsByTitle` holds the widget templates of each frame.
 */
export function createDashboardWorkspace(widgetsByTitle, overrides = {}) {
  const document = createTestWorkspace({
    servers: [createLineServer()],
    sources: [createUdpSource({ name: 'Line publisher' })],
    fields: createFieldRecords({ Temp: { lowAlarm: 20, highAlarm: 80 }, Pressure: {} }),
    ...overrides,
  });
  const frames = Object.entries(widgetsByTitle).map(([title, widgets]) => ({ title, widgets }));
  const dashboard = { id: 'dashboard-1', name: 'Pasteurizer', kind: 'pubsub', frames };
  return addDashboard(document, dashboard, createIdGenerator());
}
