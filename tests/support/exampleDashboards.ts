import {
  ALARM_LOG_WIDGET,
  createDashboardWorkspace,
  createFieldRecords,
  createFieldWidget,
  createLineServer,
  createNodeWidget,
} from './dashboardFixtures';
import { createUdpSource } from './pubSubFixtures';
import { LineNodeIds } from '../../dev/simulator/model/nodeIds';

const PASTEURIZER_FIELDS = createFieldRecords({
  Temp: { highAlarm: 80 },
  Pressure: { highAlarm: 4.8 },
  Flow: { lowAlarm: 395 },
  Level: { lowAlarm: 15, highAlarm: 90 },
  Agitator: {},
  pH: { lowAlarm: 6.4, highAlarm: 7 },
});

const PASTEURIZER_FRAMES = {
  'Heating zone': [
    createFieldWidget('gauge', 'Temp', { unit: '°C' }),
    createFieldWidget('gauge', 'Pressure', { unit: 'bar', max: 6, decimals: 2 }),
    createFieldWidget('sparkline', 'Flow', { unit: 'l/min' }),
  ],
  'Buffer tank': [
    createFieldWidget('bar', 'Level', { unit: '%' }),
    createFieldWidget('number', 'Agitator', { unit: 'rpm', decimals: 0 }),
    createFieldWidget('number', 'pH', { decimals: 2 }),
    ALARM_LOG_WIDGET,
  ],
};

/** The values of the pasteurizer's fields, all within their thresholds unless `temp` is not. */
export function getPasteurizerValues(temp = 72) {
  const seconds = Date.now() / 1_000;
  return [temp, 2.46, 410 + 6 * Math.sin(seconds / 2) + 2 * Math.sin(seconds * 2), 64.2, 148, 6.71];
}

export function createPasteurizerWorkspace(port, endpointUrl, frames = PASTEURIZER_FRAMES) {
  return createDashboardWorkspace(frames, {
    servers: endpointUrl ? [createLineServer({ endpointUrl, pollMs: 250 })] : [],
    sources: [createUdpSource({ name: 'Line publisher', port })],
    fields: PASTEURIZER_FIELDS,
  });
}

/** One widget of `type` for each state, and for values and names that do not fit. */
export function createStateWidgets(type, size) {
  return [
    createNodeWidget(type, 'High', LineNodeIds.tankLevel, { highAlarm: 10 }),
    createNodeWidget(type, 'Low', LineNodeIds.productTemperature, { lowAlarm: 30, highAlarm: 70 }),
    createNodeWidget(type, 'Flow', LineNodeIds.flowRate),
    createNodeWidget(type, 'Pressure', LineNodeIds.linePressure),
    createFieldWidget(type, 'Temp'),
    createFieldWidget(type, 'Deleted'),
    {
      ...createNodeWidget(
        type,
        'Encoder pulses of the main carousel drive',
        LineNodeIds.encoderPulses,
      ),
      unit: 'increments',
      max: 2e16,
    },
    {
      ...createNodeWidget(type, 'Offset', LineNodeIds.nozzleOffsets, { valuePath: [2] }),
      unit: 'ms',
      min: -5,
      max: 5,
    },
    createNodeWidget(type, 'Recipe', LineNodeIds.recipe),
    createNodeWidget(type, 'Inlet valve', LineNodeIds.inletValveOpen),
  ].map((widget) => ({ ...widget, ...size }));
}
