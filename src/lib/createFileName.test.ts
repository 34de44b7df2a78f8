import { createFileName } from './createFileName';

it.each([
  ['Line 1', 'Line-1.csv'],
  ['../Hall: 2/Filler?', 'Hall-2-Filler.csv'],
  ['灌装线 Süd', '灌装线-Süd.csv'],
  ['***', 'PanelProbe.csv'],
])('turns %s into %s', (title, expected) => {
  expect(createFileName(title, 'csv')).toBe(expected);
});
