import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { ThemeColorsProvider } from '@/styles/themeColors';

import { Sparkline } from './Sparkline';

it('draws a finite path across the whole range of Double', () => {
  render(<Sparkline values={[-Number.MAX_VALUE, Number.MAX_VALUE]} width={50} height={20} />, {
    wrapper: ThemeColorsProvider,
  });

  expect(screen.UNSAFE_getByType(Path).props.d).toBe('M1.5,18.5L48.5,1.5');
});
