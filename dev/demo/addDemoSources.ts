import {
  addDashboard,
  type FrameTemplate,
  type WidgetTemplate,
} from '@/models/dashboards/dashboardEdits';
import type { PubSubField } from '@/models/records/pubSub';
import type { WorkspaceDocument } from '@/models/records/workspace';

import type { DemoAddresses } from './demoAddresses';

const UDP_WRITER = { sourceId: 'udp', publisherId: '2234', writerGroupId: 100, dataSetWriterId: 1 };
const MQTT_WRITER = {
  sourceId: 'mqtt',
  publisherId: '2234',
  writerGroupId: null,
  dataSetWriterId: 2,
};

const FIELDS = {
  Temp: { ...UDP_WRITER, payloadKey: 0, highAlarm: 80 },
  Pressure: { ...UDP_WRITER, payloadKey: 1, highAlarm: 4.8 },
  Flow: { ...UDP_WRITER, payloadKey: 2 },
  Level: { ...MQTT_WRITER, payloadKey: 'Level', lowAlarm: 15, highAlarm: 90 },
  Agitator: { ...MQTT_WRITER, payloadKey: 'Agitator' },
  pH: { ...MQTT_WRITER, payloadKey: 'pH' },
} satisfies Record<string, Omit<PubSubField, 'id' | 'name'>>;

function bindField(name: keyof typeof FIELDS): Pick<WidgetTemplate, 'label' | 'binding'> {
  return {
    label: name,
    binding: { kind: 'field', sourceId: FIELDS[name].sourceId, fieldId: name },
  };
}

const FRAMES: FrameTemplate[] = [
  {
    title: 'Heating zone',
    widgets: [
      { type: 'gauge', ...bindField('Temp'), unit: '°C', min: 0, max: 100, decimals: 1 },
      { type: 'gauge', ...bindField('Pressure'), unit: 'bar', min: 0, max: 6, decimals: 2 },
      { type: 'sparkline', ...bindField('Flow'), unit: 'l/min', decimals: 1 },
    ],
  },
  {
    title: 'Buffer tank',
    widgets: [
      { type: 'bar', ...bindField('Level'), unit: '%', min: 0, max: 100, decimals: 1 },
      { type: 'number', ...bindField('Agitator'), unit: 'rpm', decimals: 0 },
      { type: 'number', ...bindField('pH'), decimals: 2 },
      { type: 'eventLog', label: 'Alarm log', binding: null, decimals: 0 },
    ],
  },
];

/** Adds the simulator's UDP and MQTT publishers, and a dashboard that shows both. */
export function addDemoSources(
  document: WorkspaceDocument,
  { udpPort, brokerUrl }: DemoAddresses,
  createId: () => string,
): WorkspaceDocument {
  const workspaceId = document.workspace.id;
  const sources: WorkspaceDocument['sources'] = [
    {
      id: UDP_WRITER.sourceId,
      workspaceId,
      name: 'Pasteurizer UDP',
      transport: 'udp',
      encoding: 'uadp',
      address: '0.0.0.0',
      port: udpPort,
    },
    {
      id: MQTT_WRITER.sourceId,
      workspaceId,
      name: 'Plant broker',
      transport: 'mqtt',
      encoding: 'json',
      brokerUrl,
      topic: 'opcua/json/data/#',
      tls: false,
    },
  ];
  const fields = Object.entries(FIELDS).map(([name, field]) => ({ id: name, name, ...field }));
  return addDashboard(
    { ...document, sources, fields },
    { id: createId(), name: 'Pasteurizer', kind: 'pubsub', frames: FRAMES },
    createId,
  );
}
