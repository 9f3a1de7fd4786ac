import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { resetAppState } from '../appState';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// Jest performs no layout, and FlashList renders no rows until it has measured its viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 50 }),
}));

// FlashList measures itself over several commits, some of which follow the test's last `act`.
const FLASH_LIST_ACT_WARNING = /not wrapped in act.*(FlashList|ViewHolder)/s;
const logError = console.error;
console.error = (...args) => {
  if (!FLASH_LIST_ACT_WARNING.test(args.slice(0, 2).map(String).join())) logError(...args);
};

// React Native's mock reports a 750 dp window with a system font scale of 2.
const phoneDimensions = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phoneDimensions, screen: phoneDimensions });

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
beforeEach(resetAppState);
