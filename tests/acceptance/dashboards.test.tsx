import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { WidgetCard } from '@/components/dashboards/widgets/WidgetCard';
import { WidgetValue } from '@/components/dashboards/widgets/WidgetValue';

import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import {
  ALARM_LOG_WIDGET,
  createDashboardWorkspace,
  createFieldWidget,
  createNodeWidget,
} from '../support/dashboardFixtures';
import { advanceTime, pressControl } from '../support/renderApp';
import { getWidget, renderDashboard } from '../support/renderDashboard';

// The calls of these spies count the renders of a widget's card and of its value.
jest.mock('@/components/dashboards/widgets/WidgetCard', () => ({
  WidgetCard: jest.fn(jest.requireActual('@/components/dashboards/widgets/WidgetCard').WidgetCard),
}));
jest.mock('@/components/dashboards/widgets/WidgetValue', () => ({
  WidgetValue: jest.fn(
    jest.requireActual('@/components/dashboards/widgets/WidgetValue').WidgetValue,
  ),
}));

const VALUE_WIDGET_TYPES = ['number', 'gauge', 'bar', 'sparkline'];
const TEMP_WIDGETS = VALUE_WIDGET_TYPES.map((type) =>
  createFieldWidget(type, 'Temp', { unit: '°C' }),
);

function renderWidgets(widgets, overrides?) {
  return renderDashboard(createDashboardWorkspace({ Overview: widgets }, overrides));
}

function listRenderedWidgets() {
  const listLabels = (spy) => spy.mock.calls.map(([{ widget }]) => widget.label);
  return { cards: listLabels(WidgetCard), values: listLabels(WidgetValue) };
}

describe('Pub/Sub widgets', () => {
  it('acceptance 9: a value above the high alarm turns the widget red', async () => {
    const { publishValues } = await renderWidgets([createFieldWidget('gauge', 'Temp')]);
    await publishValues([72]);
    expect(getWidget('Temp').props.className).not.toContain('danger');

    await publishValues([85]);

    expect(getWidget('Temp').props.className).toContain('border-danger');
    expect(within(getWidget('Temp')).getByText('High')).toBeVisible();
  });

  it.each([
    ['waiting', [], /Waiting.*—/],
    ['normal', [[72]], /^Temp(20 to 80)?72.0 ?°C/],
    ['low', [[-5]], /Low-5.0/],
    ['high', [[85]], /High85.0/],
  ])('shows the %s state in every type', async (_state, valueLists, expectedText) => {
    const { publishValues } = await renderWidgets(TEMP_WIDGETS);
    await publishValues(...valueLists);

    for (const widget of screen.getAllByTestId('widget-Temp')) {
      expect(widget).toHaveTextContent(expectedText);
    }
  });

  it('shows an alarm value as stale after 10 s without data', async () => {
    const { publishValues } = await renderWidgets([createFieldWidget('number', 'Temp')]);
    await publishValues([85]);
    await advanceTime(10_100);

    expect(getWidget('Temp')).toHaveTextContent(/Stale 10 s/);
    expect(screen.getByText('85.0').props.className).toContain('text-stale');
  });

  it('shows the binding as missing when its source is deleted', async () => {
    await renderWidgets(TEMP_WIDGETS, { sources: [], fields: [] });

    expect(screen.getAllByText('Field not found. Tap to choose another.')).toHaveLength(4);
  });

  it('logs a spike of one message', async () => {
    const { publishValues } = await renderWidgets([
      createFieldWidget('number', 'Temp'),
      ALARM_LOG_WIDGET,
    ]);
    await publishValues([72], [85], [72]);

    expect(getWidget('Alarm log')).toHaveTextContent(/Temp back in range.*Temp above 80/);
  });

  it('lists every digit of a logged value', async () => {
    const { publishValues } = await renderWidgets([
      createFieldWidget('number', 'Temp'),
      ALARM_LOG_WIDGET,
    ]);
    await publishValues([123_456_789]);

    fireEvent.press(getWidget('Alarm log'));
    await advanceTime();

    expect(screen.getByText(/Value 123456789$/)).toBeVisible();
  });

  it('omits the alarms of fields that the dashboard does not show', async () => {
    const { publishValues } = await renderWidgets([
      createFieldWidget('number', 'Pressure'),
      ALARM_LOG_WIDGET,
    ]);
    await publishValues([85, 2]);

    expect(screen.getByText('No alarms recorded')).toBeVisible();
  });

  it('re-renders only the widgets of a changed field', async () => {
    const { publishValues } = await renderWidgets([
      ...TEMP_WIDGETS,
      createFieldWidget('gauge', 'Pressure'),
      ALARM_LOG_WIDGET,
    ]);
    await publishValues([72, 2.4]);
    jest.clearAllMocks();

    await publishValues([72, 2.5]);

    expect(listRenderedWidgets()).toEqual({ cards: [], values: ['Pressure'] });
  });
});

describe('a widget far outside the viewport', () => {
  afterEach(() => jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false));

  function moveFrame(y) {
    const nativeEvent = { layout: { y, height: 200 } };
    fireEvent(screen.getByTestId('widget-Pressure'), 'layout', { nativeEvent });
  }

  async function renderOffscreenWidget() {
    const app = await renderWidgets([createFieldWidget('number', 'Pressure')]);
    await app.publishValues([72, 2.4]);
    moveFrame(5_000);
    jest.clearAllMocks();
    await app.publishValues([72, 2.5]);
  }

  it('does not re-render for a new value', async () => {
    await renderOffscreenWidget();

    expect(listRenderedWidgets()).toEqual({ cards: [], values: [] });
  });

  it('keeps no old value', async () => {
    await renderOffscreenWidget();

    expect(screen.queryByText(/2\.4/)).toBeNull();
  });

  it('shows the current value to a screen reader', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);

    await renderOffscreenWidget();

    expect(screen.getByText(/2\.5/)).toBeVisible();
  });

  it('shows the current value when it enters the viewport', async () => {
    await renderOffscreenWidget();

    moveFrame(0);

    expect(screen.getByText(/2\.5/)).toBeVisible();
  });
});

describe('node widgets', () => {
  const levelWidget = createNodeWidget('gauge', 'Level', LineNodeIds.tankLevel, { highAlarm: 99 });

  it('shows the name of a Bad status instead of a value in every type', async () => {
    await renderWidgets(
      VALUE_WIDGET_TYPES.map((type) => createNodeWidget(type, 'Flow', LineNodeIds.flowRate)),
    );

    expect(screen.getAllByText('BadSensorFailure')).toHaveLength(4);
  });

  it('says Alarm instead of High for a Boolean', async () => {
    await renderWidgets([
      createNodeWidget('number', 'Valve', LineNodeIds.inletValveOpen, { highAlarm: 0 }),
    ]);

    expect(getWidget('Valve')).toHaveTextContent('ValveAlarmYes');
  });

  it('logs a Boolean alarm by its value instead of its threshold', async () => {
    await renderWidgets([
      createNodeWidget('number', 'Valve', LineNodeIds.inletValveOpen, { highAlarm: 0 }),
      ALARM_LOG_WIDGET,
    ]);

    expect(getWidget('Alarm log')).toHaveTextContent(/Valve changed to YesAlarm$/);
  });

  it('logs a crossed threshold', async () => {
    const { opcUaServer } = await renderWidgets([levelWidget, ALARM_LOG_WIDGET]);
    opcUaServer.setValue(LineNodeIds.tankLevel, 100);
    await advanceTime(1_000);

    expect(screen.getByText('Level above 99')).toBeVisible();
  });

  it('re-renders only the widget of a changed node', async () => {
    const { opcUaServer } = await renderWidgets([
      levelWidget,
      createNodeWidget('number', 'Volume', LineNodeIds.fillVolume),
      createNodeWidget('packmlBadge', 'State', LineNodeIds.filler),
    ]);
    jest.clearAllMocks();

    opcUaServer.setValue(LineNodeIds.tankLevel, 1);
    await advanceTime(1_000);

    expect(listRenderedWidgets()).toEqual({ cards: [], values: ['Level'] });
  });

  it('sends no reads while another screen covers the dashboard', async () => {
    const { opcUaServer } = await renderWidgets([levelWidget]);
    act(() => router.push('/settings'));
    const readCount = opcUaServer.requests.read.length;

    await advanceTime(3_000);

    expect(readCount).toBeGreaterThan(0);
    expect(opcUaServer.requests.read).toHaveLength(readCount);
  });

  it('removes the colour of a PackML state that is not live', async () => {
    const { opcUaServer } = await renderWidgets([
      createNodeWidget('packmlBadge', 'State', LineNodeIds.filler),
    ]);
    act(() => opcUaServer.dropConnections());
    await advanceTime();

    expect(getWidget('State')).toHaveTextContent(/Stale/);
    expect(screen.getByText('Execute').props.className).not.toContain('success');
  });
});

it('acceptance 10: generating a PackML dashboard shows the state in its colour', async () => {
  await renderDashboard(createDashboardWorkspace({}), '/server/server-1/browser');
  await pressControl('Expand Line1');
  await pressControl('Details of Filler');

  await pressControl('Generate dashboard');

  expect(screen.getByRole('heading', { name: 'PackML state' })).toBeVisible();
  expect((await screen.findByText('Execute')).props.className).toContain('text-success');
});
