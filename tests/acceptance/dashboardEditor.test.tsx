import { screen } from '@testing-library/react-native';

import { createDashboardWorkspace, createFieldWidget } from '../support/dashboardFixtures';
import { enterText, pressControl } from '../support/renderApp';
import { getWidget, renderDashboard } from '../support/renderDashboard';
import { readStoredWorkspace } from '../support/storedRecords';
import { createTestWorkspace } from '../support/workspaceFixtures';

const WORKSPACE = createDashboardWorkspace({
  Heating: [createFieldWidget('number', 'Temp'), createFieldWidget('number', 'Pressure')],
  Tank: [],
});

describe('the list', () => {
  it('opens a new dashboard', async () => {
    await renderDashboard(createTestWorkspace(), '/dashboards');
    await pressControl('Add dashboard');
    await enterText('Name', 'Utilities');
    await pressControl('Create');

    expect(screen.getByRole('heading', { name: 'Utilities' })).toBeVisible();
    expect(screen.getByText('No widgets yet')).toBeVisible();
  });

  it('renames a dashboard', async () => {
    await renderDashboard(WORKSPACE, '/dashboards');
    await pressControl('Menu for Pasteurizer');
    await pressControl('Rename');
    await enterText('Name', '巴氏杀菌');
    await pressControl('Save');

    expect(screen.getByText('巴氏杀菌')).toBeVisible();
  });

  it('deletes a dashboard after confirmation', async () => {
    await renderDashboard(WORKSPACE, '/dashboards');
    await pressControl('Menu for Pasteurizer');
    await pressControl('Delete');
    await pressControl('Delete dashboard');

    expect(screen.getByText('Create your first dashboard')).toBeVisible();
  });
});

describe('the edit mode', () => {
  let app;

  function listFrameTitles() {
    return screen
      .getAllByRole('heading')
      .slice(1)
      .map((heading) => heading.props.children);
  }

  beforeEach(async () => {
    app = await renderDashboard(WORKSPACE);
    await pressControl('Edit dashboard');
  });

  it('moves a widget with a button', async () => {
    await pressControl('Select Temp');
    await pressControl('Move right');

    expect(readStoredWorkspace(app.platform).widgets).toMatchObject([
      { label: 'Temp', x: 3 },
      { label: 'Pressure', x: 0 },
    ]);
  });

  it('resizes a widget with a button', async () => {
    await pressControl('Select Temp');
    await pressControl('Size', 'radio');
    await pressControl('Make wider');

    expect(readStoredWorkspace(app.platform).widgets).toMatchObject([
      { label: 'Temp', w: 4 },
      { label: 'Pressure', y: 3 },
    ]);
  });

  it('undoes the deletion of a widget', async () => {
    await pressControl('Select Temp');
    await pressControl('Delete widget');
    expect(screen.queryByTestId('widget-Temp')).toBeNull();

    await pressControl('Undo');

    expect(getWidget('Temp')).toBeVisible();
  });

  it('adds a frame', async () => {
    await pressControl('Add frame');
    await enterText('Name', 'Cooling');
    await pressControl('Add');

    expect(listFrameTitles()).toContain('Cooling');
  });

  it('renames a frame', async () => {
    await pressControl('Menu for Tank');
    await pressControl('Rename');
    await enterText('Name', 'Buffer tank');
    await pressControl('Save');

    expect(listFrameTitles()).toEqual(['Heating', 'Buffer tank']);
  });

  it('reorders frames', async () => {
    await pressControl('Menu for Tank');
    await pressControl('Reorder frames');
    await pressControl('Move Tank up');
    await pressControl('Close');

    expect(listFrameTitles()).toEqual(['Tank', 'Heating']);
  });

  it('deletes a frame with its widgets', async () => {
    await pressControl('Menu for Heating');
    await pressControl('Delete');
    await pressControl('Delete frame');

    expect(readStoredWorkspace(app.platform)).toMatchObject({
      frames: [{ title: 'Tank' }],
      widgets: [],
    });
  });
});
