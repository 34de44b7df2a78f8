import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { ThemeColorsProvider } from '@/styles/themeColors';

import { Sparkline } from './Sparkline';

function renderPath(values, props = {}) {
  render(<Sparkline values={values} width={50} height={20} {...props} />, {
    wrapper: ThemeColorsProvider,
  });
  return screen.UNSAFE_getByType(Path).props.d;
}

it('draws a finite path across the whole range of Double', () => {
  expect(renderPath([-Number.MAX_VALUE, Number.MAX_VALUE])).toBe('M1.5,18.5L48.5,1.5');
});

it('draws a constant as a centered line', () => {
  expect(renderPath([7])).toBe('M1.5,10L48.5,10');
});

it('interrupts the line at a gap', () => {
  expect(renderPath([0, 1, NaN, 1, 0])).toBe('M1.5,18.5L13.3,1.5M36.8,1.5L48.5,18.5');
});

it('draws a sample between two gaps as a dot', () => {
  expect(renderPath([NaN, 1, NaN])).toBe('M25,10h0');
});

it('clamps samples to min and max', () => {
  expect(renderPath([-5, 5, 15], { min: 0, max: 10 })).toBe('M1.5,18.5L25,10L48.5,1.5');
});

it('draws nothing without samples', () => {
  expect(renderPath([])).toBe('');
});
