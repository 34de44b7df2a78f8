import {
  addDashboard,
  deleteDashboard,
  deleteFrame,
  deleteWidget,
  MAX_WIDGET_COUNT,
  restoreWidget,
  saveWidget,
} from './dashboardEdits';
import {
  createDashboardWorkspace,
  createFieldWidget,
} from '../../../tests/support/dashboardFixtures';

const document = createDashboardWorkspace({
  Heating: [createFieldWidget('gauge', 'Temp', { h: 8 }), createFieldWidget('gauge', 'Pressure')],
  Tank: [createFieldWidget('bar', 'Level')],
});
const [heatingFrame, tankFrame] = document.frames;
const [tempWidget] = document.widgets;

it('numbers a dashboard whose name is taken', () => {
  const template = { id: 'dashboard-2', name: 'Pasteurizer', kind: 'custom', frames: [] };

  expect(addDashboard(document, template, jest.fn()).dashboards[1].name).toBe('Pasteurizer (2)');
});

it('deletes a dashboard with its frames and widgets', () => {
  expect(deleteDashboard(document, 'dashboard-1')).toEqual({
    ...document,
    dashboards: [],
    frames: [],
    widgets: [],
  });
});

it('deletes only the widgets of a deleted frame', () => {
  expect(deleteFrame(document, heatingFrame.id).widgets).toMatchObject([{ label: 'Level' }]);
});

it('keeps the rectangle of an edited widget', () => {
  const renamed = { ...tempWidget, label: 'Outlet' };

  expect(saveWidget(document, renamed).widgets[0]).toEqual(renamed);
});

it('gives a widget the default size of its new type', () => {
  expect(saveWidget(document, { ...tempWidget, type: 'bar' }).widgets.slice(0, 2)).toMatchObject([
    { label: 'Temp', y: 0, w: 6, h: 4 },
    { label: 'Pressure', y: 4 },
  ]);
});

it('appends a widget to its new frame', () => {
  const { widgets } = saveWidget(document, { ...tempWidget, frameId: tankFrame.id });

  expect(widgets[0]).toMatchObject({ frameId: tankFrame.id, y: 4, h: 8 });
});

it('restores a deleted widget at its position', () => {
  const restored = restoreWidget(deleteWidget(document, tempWidget.id), tempWidget);

  expect(restored.widgets).toEqual(expect.arrayContaining(document.widgets));
});

it('does not restore a widget into a deleted frame', () => {
  const withoutFrame = deleteFrame(document, heatingFrame.id);

  expect(restoreWidget(withoutFrame, tempWidget)).toBe(withoutFrame);
});

describe('the widget limit', () => {
  const templates = Array(MAX_WIDGET_COUNT).fill(createFieldWidget('number', 'Temp'));

  it('refuses a larger dashboard', () => {
    expect(() => createDashboardWorkspace({ A: templates, B: [templates[0]] })).toThrow(
      'A dashboard holds at most 100 widgets.',
    );
  });

  it('refuses to restore a widget into a dashboard that has become full', () => {
    const fullDocument = createDashboardWorkspace({ A: templates });

    expect(() =>
      restoreWidget(fullDocument, { ...fullDocument.widgets[0], id: 'deleted' }),
    ).toThrow('A dashboard holds at most 100 widgets.');
  });

  it('refuses another widget in a full dashboard', () => {
    const fullDocument = createDashboardWorkspace({ A: templates });

    expect(() => saveWidget(fullDocument, { ...fullDocument.widgets[0], id: 'new' })).toThrow(
      'A dashboard holds at most 100 widgets.',
    );
  });
});
