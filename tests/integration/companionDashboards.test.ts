import { getPackMlTone } from '@/components/dashboards/widgets/machineStateTones';
import { detectCompanionSpecs } from '@/services/companion/detectCompanionSpecs';
import { generateDashboard } from '@/services/companion/generateDashboard';
import { createRepositories } from '@/services/storage/createRepositories';

import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { createSeededPlatform } from '../support/createSeededPlatform';
import { createNodeBinding } from '../support/dashboardFixtures';
import { openSession } from '../support/fakeSession';
import { setUpWidgetMonitors } from '../support/setUpWidgetMonitors';
import { startSimulator } from '../support/startSimulator';
import { createTestClient } from '../support/testClient';
import { waitUntil } from '../support/waitUntil';
import { createTestTree } from '../support/workspaceFixtures';

const client = createTestClient();
const startMonitor = setUpWidgetMonitors();
let simulator;
let session;

beforeAll(async () => {
  simulator = await startSimulator({ hasCompanionMachines: true });
  session = await openSession(client, simulator.endpointUrl);
});

beforeEach(() => simulator.setPackMlState('Execute'));

afterAll(async () => {
  await client.disconnect();
  await simulator?.stop();
});

async function browseChildren(nodeId) {
  const [{ references }] = await client.browse([{ nodeId }]);
  return references;
}

/** Returns the reference at the end of `browseNames`, which start below Line1. */
async function findEquipment(browseNames) {
  let node = { nodeId: LineNodeIds.line };
  for (const name of browseNames) {
    node = (await browseChildren(node.nodeId)).find(({ browseName }) => browseName.name === name);
  }
  return node;
}

/** Detects the equipment, generates its dashboard, and returns the first reading of each widget. */
async function openGeneratedDashboard(...browseNames) {
  const { workspaceRepository } = await createRepositories(
    createSeededPlatform([createTestTree()]),
  );
  const equipment = await findEquipment(browseNames);
  const specs = (await detectCompanionSpecs(session, [equipment])).get(equipment.nodeId);
  const template = await generateDashboard(workspaceRepository, session, equipment, specs);

  const widgets = template.frames
    .flatMap((frame) => frame.widgets)
    .map((widget) => ({ ...widget, id: widget.label }));
  const [server] = workspaceRepository.store.getState().activeDocument.servers;
  const { store } = startMonitor(session, widgets, server);
  await waitUntil(() => store.getState().readings.size === widgets.length);
  return { template, widgets, readings: Object.fromEntries(store.getState().readings) };
}

function listLabelsByTitle({ frames }) {
  return Object.fromEntries(
    frames.map(({ title, widgets }) => [title, widgets.map(({ label }) => label)]),
  );
}

it('detects the specs of each machine of the line', async () => {
  const specsByNodeId = await detectCompanionSpecs(session, await browseChildren(LineNodeIds.line));

  expect(Object.fromEntries(specsByNodeId)).toEqual({
    [LineNodeIds.filler]: ['packml', 'machinery'],
    [LineNodeIds.labeller]: ['machinery'],
    [LineNodeIds.palletizer]: ['robotics'],
  });
});

describe('PackML', () => {
  it('generates widgets only for the nodes that exist', async () => {
    const { template } = await openGeneratedDashboard('Filler');

    expect(listLabelsByTitle(template)).toEqual({
      'PackML state': [
        'Current state',
        'Machine speed',
        'Processed',
        'Defective',
        'Blocked',
        'Starved',
      ],
      Machinery: ['Filler'],
    });
  });

  it('takes the unit and range of the speed from the server', async () => {
    const { widgets } = await openGeneratedDashboard('Filler');

    expect(widgets[1]).toMatchObject({ type: 'gauge', unit: 'per min', min: 0, max: 400 });
  });

  it("names the mode from the machine's enumeration", async () => {
    const { readings } = await openGeneratedDashboard('Filler');

    expect(readings['Current state'].details.mode).toBe('Produce');
  });

  it('reads a counter from its array of structures', async () => {
    const { readings } = await openGeneratedDashboard('Filler');

    expect(readings.Processed.dataValue.value).toBeGreaterThan(readings.Defective.dataValue.value);
  });

  it.each([
    [['BaseStateMachine']],
    [['BaseStateMachine', 'MachineState']],
    [['BaseStateMachine', 'MachineState', 'ExecuteState']],
  ])('generates a badge for the state machine %j alone', async (browseNames) => {
    const { readings } = await openGeneratedDashboard('Filler', ...browseNames);

    expect(Object.values(readings)).toMatchObject([{ valueName: 'Execute' }]);
  });

  it.each([
    ['Clearing', 'neutral'],
    ['Stopped', 'danger'],
    ['Starting', 'neutral'],
    ['Idle', 'neutral'],
    ['Suspended', 'warning'],
    ['Execute', 'success'],
    ['Stopping', 'neutral'],
    ['Aborting', 'neutral'],
    ['Aborted', 'danger'],
    ['Holding', 'neutral'],
    ['Held', 'warning'],
    ['Unholding', 'neutral'],
    ['Suspending', 'neutral'],
    ['Unsuspending', 'neutral'],
    ['Resetting', 'neutral'],
    ['Completing', 'neutral'],
    ['Complete', 'neutral'],
  ])('shows the state %s with the tone %s', async (stateName, expectedTone) => {
    await simulator.setPackMlState(stateName);
    const binding = createNodeBinding(LineNodeIds.filler);
    const { getReading } = startMonitor(session, [{ id: 'badge', type: 'packmlBadge', binding }]);
    await waitUntil(getReading);
    const { valueName } = getReading();

    expect([valueName, getPackMlTone(valueName)]).toEqual([stateName, expectedTone]);
  });
});

describe('Machinery', () => {
  it('generates a card with the nameplate and the states', async () => {
    const { readings } = await openGeneratedDashboard('Labeller');

    expect(readings.Labeller).toMatchObject({
      valueName: 'Executing',
      details: {
        mode: 'Processing',
        model: 'Wrap-around labeller WL-12',
        manufacturer: 'Example Machines GmbH',
        serialNumber: 'WL12-21-0342',
        yearOfConstruction: '2021',
        location: 'Hall 2',
        operatingTime: '14206 h',
      },
    });
  });
});

describe('Robotics', () => {
  it('generates frames for the safety state, each motion device and each task', async () => {
    const { template } = await openGeneratedDashboard('Palletizer');

    expect(listLabelsByTitle(template)).toEqual({
      Safety: ['Emergency stop', 'Protective stop', 'Operating mode'],
      Arm: ['Speed override', 'A1', 'A2', 'A3', 'A4'],
      Task: ['Program', 'Loaded', 'Execution mode'],
    });
  });

  it('binds each widget to its parameter', async () => {
    const { readings } = await openGeneratedDashboard('Palletizer');

    expect(readings).toMatchObject({
      'Emergency stop': { dataValue: { value: false }, alarmState: 'normal' },
      'Operating mode': { valueName: 'Automatic' },
      'Speed override': { dataValue: { value: 80 } },
      A1: { dataValue: { value: expect.any(Number) } },
      Program: { dataValue: { value: 'Pallet_6x4' } },
    });
  });
});
