import { fireEvent, screen, within } from '@testing-library/react-native';

import { createDashboardWorkspace, createFieldWidget } from '../support/dashboardFixtures';
import { advanceTime, enterText, pressControl } from '../support/renderApp';
import { getWidget, renderDashboard } from '../support/renderDashboard';
import { readStoredWorkspace } from '../support/storedRecords';

function queryPreview() {
  return within(screen.getByTestId('widget-preview'));
}

describe('a new field widget', () => {
  let app;

  beforeEach(async () => {
    app = await renderDashboard(
      createDashboardWorkspace({ Overview: [] }, { servers: [], fields: [] }),
    );
    await pressControl('Add widget');
    await pressControl(/^Data:/);
    await app.publishValues([85]);
    await pressControl(/^Field \d/);
  });

  it('saves the field with its threshold', async () => {
    await enterText('Label', 'Outlet');
    await enterText('Unit', '°C');
    await enterText('High alarm', '80,5');
    await pressControl('Save');

    expect(readStoredWorkspace(app.platform).fields).toMatchObject([
      { payloadKey: 0, highAlarm: 80.5 },
    ]);
    expect(getWidget('Outlet')).toHaveTextContent(/High85.0°C/);
  });

  it('stores nothing when it is discarded', async () => {
    await pressControl('Cancel');
    await pressControl('Discard');

    expect(screen.queryByText('New widget')).toBeNull();
    expect(readStoredWorkspace(app.platform)).toMatchObject({ fields: [], widgets: [] });
  });
});

it('filters the fields by name, ignoring case and surrounding spaces', async () => {
  const { publishValues } = await renderDashboard(
    createDashboardWorkspace({ Overview: [] }, { servers: [] }),
  );
  await pressControl('Add widget');
  await pressControl(/^Data:/);
  await publishValues([72, 2]);

  await enterText('Filter fields', ' PRESS ');

  expect(screen.getByText('Pressure')).toBeVisible();
  expect(screen.queryByText('Temp')).toBeNull();
});

describe('a new node widget', () => {
  async function chooseNode(typeLabel, ...buttonNames) {
    await renderDashboard(createDashboardWorkspace({ Overview: [] }, { sources: [], fields: [] }));
    await pressControl('Add widget');
    await pressControl(typeLabel, 'radio');
    for (const name of [/^Data:/, 'Expand Line1', ...buttonNames]) await pressControl(name);
    await advanceTime();
  }

  it('takes the label, unit and range from the server', async () => {
    await chooseNode('Gauge', 'Expand Filler', 'Choose ProductTemperature');

    const texts = ['Label', 'Unit', 'Maximum'].map(
      (label) => screen.getByLabelText(label).props.value,
    );
    expect(texts).toEqual(['ProductTemperature', '°C', '20']);
  });

  it('shows one element of an array', async () => {
    await chooseNode(
      'Number',
      'Expand Filler',
      'Choose NozzleOffsets',
      /^NozzleOffsets\[2]/,
      'Save',
    );

    expect(getWidget('NozzleOffsets[2]')).toHaveTextContent(/-3 ms/);
  });

  it('previews the state of a PackML machine', async () => {
    await chooseNode('PackML', 'Choose Filler');

    expect(await queryPreview().findByText('Execute')).toBeVisible();
  });

  it('refuses an object of another type for a PackML badge', async () => {
    await chooseNode('PackML', 'Choose Capper');

    expect(screen.getByText('Capper is not PackML equipment.')).toBeVisible();
  });
});

describe('an existing widget', () => {
  let app;

  beforeEach(async () => {
    app = await renderDashboard(
      createDashboardWorkspace({ Overview: [createFieldWidget('gauge', 'Temp')] }),
    );
    await app.publishValues([72]);
    fireEvent.press(getWidget('Temp'));
  });

  it('previews an unsaved threshold without applying it', async () => {
    await enterText('High alarm', '70');

    expect(queryPreview().getByLabelText('High')).toBeVisible();
    expect(readStoredWorkspace(app.platform).fields[0].highAlarm).toBe(80);
  });

  it('removes a cleared threshold from the field', async () => {
    await enterText('High alarm', '');
    await pressControl('Save');

    expect(readStoredWorkspace(app.platform).fields[0]).not.toHaveProperty('highAlarm');
  });

  it('leaves the thresholds with their field when the binding changes', async () => {
    await pressControl(/^Data:/);
    await pressControl(/^Line publisher/, 'radio');
    await pressControl(/^Pressure/);
    await pressControl('Save');

    const { fields, widgets } = readStoredWorkspace(app.platform);
    expect(widgets[0].binding.fieldId).toBe('Pressure');
    expect(fields.map(({ highAlarm }) => highAlarm)).toEqual([80, undefined]);
  });

  it('shows the error of an inverted range', async () => {
    await enterText('Minimum', '50');
    await enterText('Maximum', '10');
    await pressControl('Save');

    expect(screen.getByText('Must be above the minimum')).toBeVisible();
  });
});
