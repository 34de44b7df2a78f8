import fc from 'fast-check';

import { applyDrag, applyLayoutStep, getFrameLayout } from './frameLayout';
import { COLUMN_COUNT, insertItem, MAX_ITEM_HEIGHT } from './gridLayout';
import { WIDGET_TYPES } from './widgetTypes';

const STEPS = ['left', 'right', 'up', 'down', 'narrower', 'wider', 'shorter', 'taller'];
const PROPERTY_OPTIONS = { seed: 1, numRuns: 400 };

const typeArbitrary = fc.constantFrom(...Object.keys(WIDGET_TYPES));
const sizeArbitrary = fc.integer({ min: 1, max: 8 });
const offsetArbitrary = fc.integer({ min: -25, max: 25 });

const importedWidgetsArbitrary = fc
  .array(
    fc.record({
      type: typeArbitrary,
      x: fc.nat(8),
      y: fc.nat(40),
      w: sizeArbitrary,
      h: sizeArbitrary,
    }),
    { minLength: 1, maxLength: 12 },
  )
  .map((widgets) => widgets.map((widget, index) => ({ ...widget, id: `widget-${index}` })));

const editArbitrary = fc.oneof(
  fc.record({ index: fc.nat(), step: fc.constantFrom(...STEPS) }),
  fc.record({
    index: fc.nat(),
    drag: fc.record({
      kind: fc.constantFrom('move', 'resize'),
      columnOffset: offsetArbitrary,
      rowOffset: offsetArbitrary,
    }),
  }),
  fc.record({ insertedType: typeArbitrary }),
);

function applyEdit(layout, { index, step, drag, insertedType: type }) {
  const widget = layout[index % layout.length];
  if (step) return applyLayoutStep(layout, widget, step) ?? layout;
  if (drag) return applyDrag(layout, widget, drag);
  return insertItem(layout, {
    id: `widget-${layout.length}`,
    type,
    x: 0,
    y: 0,
    ...WIDGET_TYPES[type].defaultSize,
  });
}

/** Calls `checkLayout` with imported layouts after any sequence of edits. */
function assertForAllLayouts(checkLayout) {
  fc.assert(
    fc.property(importedWidgetsArbitrary, fc.array(editArbitrary), (widgets, edits) => {
      const expectedCount = widgets.length + edits.filter((edit) => edit.insertedType).length;
      checkLayout(edits.reduce(applyEdit, getFrameLayout(widgets)), expectedCount);
    }),
    PROPERTY_OPTIONS,
  );
}

function listCells({ x, y, w, h }) {
  return Array.from(
    { length: w * h },
    (_, index) => `${x + (index % w)},${y + Math.floor(index / w)}`,
  );
}

describe('after any edits', () => {
  it('no two widgets share a cell', () => {
    assertForAllLayouts((layout) => {
      const cells = layout.flatMap(listCells);
      expect(new Set(cells).size).toBe(cells.length);
    });
  });

  it('no widget is lost or repeated', () => {
    assertForAllLayouts((layout, expectedCount) => {
      expect([layout.length, new Set(layout.map(({ id }) => id)).size]).toEqual([
        expectedCount,
        expectedCount,
      ]);
    });
  });

  it('every widget is inside the grid', () => {
    assertForAllLayouts((layout) => {
      const isOutside = ({ x, y, w, h }) =>
        x < 0 || y < 0 || x + w > COLUMN_COUNT || h > MAX_ITEM_HEIGHT;
      expect(layout.filter(isOutside)).toEqual([]);
    });
  });

  it('the saved layout is shown as it was previewed', () => {
    assertForAllLayouts((layout) => expect(getFrameLayout([...layout].reverse())).toEqual(layout));
  });
});

describe('applyLayoutStep', () => {
  const layout = [
    { id: 'top', type: 'bar', x: 0, y: 0, w: 6, h: 4 },
    { id: 'middle', type: 'number', x: 2, y: 4, w: 2, h: 4 },
    { id: 'bottom', type: 'bar', x: 0, y: 8, w: 6, h: 12 },
  ];

  it.each([
    ['left', { x: 0 }],
    ['right', { x: 4 }],
    ['up', { y: 0 }],
    ['down', { y: 16 }],
    ['wider', { w: 3 }],
    ['shorter', { h: 3 }],
    ['taller', { h: 5 }],
  ])('applies the step %s', (step, expected) => {
    const nextLayout = applyLayoutStep(layout, layout[1], step);

    expect(nextLayout.find(({ id }) => id === 'middle')).toMatchObject(expected);
  });

  it('narrows a full-width widget to two thirds', () => {
    expect(applyLayoutStep(layout, layout[0], 'narrower')[0].w).toBe(4);
  });

  it.each(['left', 'right', 'up', 'wider', 'shorter'])(
    'returns null at the limit of %s',
    (step) => {
      expect(applyLayoutStep(layout, layout[0], step)).toBeNull();
    },
  );
});
