import 'react-native-gesture-handler/jestSetup';

import { TextDecoder } from 'node:util';

import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

configure({ asyncUtilTimeout: 10_000 });
// Jest's views have no native tag, so Reanimated would warn about every animated ref.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Each mock below is the one that its library documents for Jest, which has no native views.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// CanvasKit needs a UTF-16 decoder, and Expo installs one that reads only UTF-8.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder });
