import 'react-native-gesture-handler/jestSetup';

import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => {
  const { createHash, randomBytes } = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      createHash(algorithm.replace('-', '')).update(text).digest(encoding),
  };
});

// On Android, the date picker requires its native modules at import.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

// The preset's Modal never calls onDismiss, which iOS does once the modal is gone.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = require('react');
  const { Platform } = require('react-native');
  function Modal({ visible, onDismiss, ...props }) {
    const wasVisible = useRef(visible);
    useEffect(() => {
      if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
      wasVisible.current = visible;
    });
    return visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setScheduler(queueMicrotask);

// The sync engine and animations update the screen on their own schedule, which tests await with findBy and waitFor.
const printError = console.error;
jest.spyOn(console, 'error').mockImplementation((message, ...args) => {
  if (!String(message).includes('not wrapped in act')) printError(message, ...args);
});
