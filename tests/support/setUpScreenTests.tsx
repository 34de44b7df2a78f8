import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// expo-router installs Reanimated's packaged mock, which lacks what react-native-sortables uses.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Metro compiles the style sheet, so under Jest a colour token resolves to a fixed value.
jest.mock('uniwind', () => {
  const colors = Array(32).fill('#808080');
  return {
    Uniwind: { updateInsets: () => undefined },
    useCSSVariable: () => colors,
    withUniwind: (component) => component,
  };
});

// A sheet is open while it is mounted, so the packaged always-open modal is accurate.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  useBottomSheetScrollableCreator: () => undefined,
}));

// The test renderer has no layout engine, and FlashList renders only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1_800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1_800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The mocked ScrollView has no native view tag, without which Reanimated logs a warning.
ScrollView.prototype.getScrollableNode = () => 1;

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
