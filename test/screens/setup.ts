import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

// The bottom sheet passes dependency arrays to Reanimated, which warns once for each call site.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The test renderer has no native view handles, which the bottom sheet reports on each mount.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") printWarning(message, ...details);
};
