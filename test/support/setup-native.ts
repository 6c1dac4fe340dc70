import { notifyManager } from '@tanstack/react-query';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The default scheduler is a timeout, so query results would wait for fake time to advance.
notifyManager.setScheduler(queueMicrotask);
