import { compactLayout, insertItem, moveItem, resizeItem } from './gridLayout';

function createLayout(rectanglesById) {
  return Object.entries(rectanglesById).map(([id, [x, y, w, h]]) => ({ id, x, y, w, h }));
}

describe('compactLayout', () => {
  it('removes empty rows', () => {
    const layout = createLayout({ a: [0, 4, 3, 3], b: [0, 900, 6, 4] });

    expect(compactLayout(layout)).toEqual(createLayout({ a: [0, 0, 3, 3], b: [0, 3, 6, 4] }));
  });

  it('stacks items that overlap', () => {
    const layout = createLayout({ a: [0, 0, 4, 3], b: [2, 1, 4, 3] });

    expect(compactLayout(layout)).toEqual(createLayout({ a: [0, 0, 4, 3], b: [2, 3, 4, 3] }));
  });

  it('clamps an item that exceeds the grid', () => {
    const layout = createLayout({ a: [40, 0, 12, 1_000_000] });

    expect(compactLayout(layout)).toEqual(createLayout({ a: [0, 0, 6, 20] }));
  });

  it('keeps the identity of an unchanged item', () => {
    const layout = createLayout({ a: [0, 0, 3, 3] });

    expect(compactLayout(layout)[0]).toBe(layout[0]);
  });
});

describe('insertItem', () => {
  it('uses the columns with the fewest occupied rows', () => {
    const [newItem, ...layout] = createLayout({
      c: [0, 0, 3, 3],
      a: [0, 0, 3, 6],
      b: [3, 0, 3, 3],
    });

    expect(insertItem(layout, newItem).at(-1)).toMatchObject({ id: 'c', x: 3, y: 3 });
  });
});

describe('moveItem', () => {
  it('swaps two halves of one row', () => {
    const layout = createLayout({ a: [0, 0, 3, 3], b: [3, 0, 3, 3] });

    expect(moveItem(layout, layout[0], { x: 2, y: 0 })).toEqual(
      createLayout({ b: [0, 0, 3, 3], a: [3, 0, 3, 3] }),
    );
  });

  it('shifts every third that the item passes', () => {
    const layout = createLayout({ a: [0, 0, 2, 3], b: [2, 0, 2, 3], c: [4, 0, 2, 3] });

    expect(moveItem(layout, layout[2], { x: 0, y: 0 })).toEqual(
      createLayout({ c: [0, 0, 2, 3], a: [2, 0, 2, 3], b: [4, 0, 2, 3] }),
    );
  });

  it('keeps the order until the item has passed half of the next one', () => {
    const layout = createLayout({ a: [0, 0, 6, 3], b: [0, 3, 6, 6] });

    expect(moveItem(layout, layout[0], { x: 0, y: 3 })).toEqual(layout);
  });

  it('moves a full-width item below both halves of the next row', () => {
    const layout = createLayout({ a: [0, 0, 6, 3], b: [0, 3, 3, 6], c: [3, 3, 3, 6] });

    expect(moveItem(layout, layout[0], { x: 0, y: 4 })).toEqual(
      createLayout({ b: [0, 0, 3, 6], c: [3, 0, 3, 6], a: [0, 6, 6, 3] }),
    );
  });
});

describe('resizeItem', () => {
  it('pushes an overlapped neighbour down', () => {
    const layout = createLayout({ a: [0, 0, 3, 3], b: [3, 0, 3, 3] });

    expect(resizeItem(layout, layout[1], { w: 6, h: 4 })).toEqual(
      createLayout({ b: [0, 0, 6, 4], a: [0, 4, 3, 3] }),
    );
  });

  it('raises the items below an item that shrinks', () => {
    const layout = createLayout({ a: [0, 0, 6, 6], b: [0, 6, 6, 3] });

    expect(resizeItem(layout, layout[0], { w: 6, h: 4 })[1]).toMatchObject({ id: 'b', y: 4 });
  });
});
