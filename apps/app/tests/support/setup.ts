import { configure } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';
import type * as ReactNative from 'react-native';
import { AccessibilityInfo } from 'react-native';
import { WebSocket as NodeSocket } from 'ws';
import { keyboardHeight } from '../native/keyboard-controller';
import { phone, resetPhone } from '../native/phone';
import { resetViewControllers } from '../native/view-controllers';

// Native code lays the list out. These sizes leave room for every row in a test.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(88),
  };
});

// The preset's own stand-in drops its listeners.
jest.mock('react-native/Libraries/AppState/AppState', () => {
  const { DeviceEventEmitter: events } = jest.requireActual<typeof ReactNative>('react-native');
  const addEventListener = (_type: string, listener: (state: string) => void) =>
    events.addListener('appState', listener);
  return { default: { currentState: 'active', addEventListener } };
});

// The preset's own stand-in sends no events, and presents anything over anything.
jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual<object>('../native/Modal'),
);

jest.mock('react-native-reanimated', () => jest.requireActual<object>('../native/reanimated'));

jest.mock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  createURL: (path: string) => `shn://${path}`,
  resolveScheme: () => 'shn',
  addEventListener: () => ({ remove: () => undefined }),
}));

// Hermes has none, so the app must bring its own.
Reflect.deleteProperty(Intl, 'PluralRules');

// A phone's networking is native too; Node's takes its place, to reach a real server.
const node = runInThisContext('globalThis') as typeof globalThis;
Object.assign(globalThis, {
  requestIdleCallback: node.setImmediate,
  Headers: node.Headers,
  AbortController: node.AbortController,
  fetch(url: string, init?: RequestInit) {
    phone.calls.push(url);
    return phone.isConnected
      ? node.fetch(url, init)
      : Promise.reject(new TypeError('Airplane mode'));
  },
  WebSocket: class extends NodeSocket {
    constructor(url: string) {
      super(url);
      phone.calls.push(url);
    }
  },
});

// The core answers in its own time, outside of any `act`: tests wait for what appears instead.
const logError = console.error;
console.error = (...args: unknown[]) => {
  if (!/not wrapped in act|`act` call was not awaited/.test(String(args[0]))) logError(...args);
};

// The drawer library's own import, which every test file would report at length.
const logWarning = console.warn;
console.warn = (...args: unknown[]) => {
  if (!String(args[0]).startsWith('InteractionManager has been deprecated')) logWarning(...args);
};

configure({ asyncUtilTimeout: 15_000 });
beforeEach(() => {
  resetPhone();
  resetViewControllers();
  keyboardHeight.set(0);
  // Only the tests of motion wait for sheets to slide.
  jest.mocked(AccessibilityInfo).isReduceMotionEnabled.mockResolvedValue(true);
});
