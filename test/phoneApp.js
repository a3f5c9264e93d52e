// The whole app as the iOS build runs it, with a stand-in for each device library.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../App';
import { CLUB, WORK } from '../e2e/app';
import { useDialogStore } from '@/components/dialog/dialogStore';
import { useToastStore } from '@/components/toast/toastStore';
import { queryClient } from '@/lib/queryClient';
import { resetPhone } from './fakeExpoContacts';

const mockDevice = {};
export const device = mockDevice;

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(async (key) => {
    await mockDevice.beforeRead?.(key);
    return mockDevice.storage[key] ?? null;
  }),
  async setItem(key, text) {
    await mockDevice.beforeStore?.(key);
    mockDevice.storage[key] = text;
  },
  getAllKeys: async () => Object.keys(mockDevice.storage),
  multiRemove: async (keys) =>
    keys.forEach((key) => delete mockDevice.storage[key]),
}));
jest.mock('expo-clipboard', () => ({
  setStringAsync: async (text) => mockDevice.copy(text),
  getStringAsync: async () => mockDevice.paste(),
}));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: async () => mockDevice.vibrate(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockDevice.wakeLocks.add(tag),
  deactivateKeepAwake: async (tag) => mockDevice.wakeLocks.delete(tag),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (entry) => mockDevice[entry] ?? null,
  setItemAsync: async (entry, text) => void (mockDevice[entry] = text),
  deleteItemAsync: async (entry) => void delete mockDevice[entry],
}));
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-US' }],
}));
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(async () => {
  await wait(0);
  forgetSession();
});

function forgetSession() {
  queryClient.clear();
  [useDialogStore, useToastStore].forEach((store) =>
    store.setState(store.getInitialState()),
  );
}

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Starts the app. The picker picks the first of `names`, and the rest of the options replace parts of the device. */
export async function launch({
  names = [],
  access = 'all',
  documents,
  ...parts
} = {}) {
  const all = {
    categories: { categories: [CLUB, WORK], formerTemplates: [] },
    ...documents,
  };
  Object.keys(device).forEach((part) => delete device[part]);
  Object.assign(device, {
    storage: Object.fromEntries(
      Object.entries(all).map(([key, value]) => [
        key,
        JSON.stringify({ version: 1, ...value }),
      ]),
    ),
    copy: jest.fn(() => true),
    vibrate: jest.fn(),
    wakeLocks: new Set(),
    ...parts,
  });
  resetPhone(names, access);
  AsyncStorage.getItem.mockClear();
  render(<App />);
  await wait(0);
}

/** Closes the app, and starts it again on the same storage and contacts. */
export async function restart() {
  screen.unmount();
  forgetSession();
  render(<App />);
  await wait(0);
}

export const keysRead = () => AsyncStorage.getItem.mock.calls.flat();
export const stored = (key) => JSON.parse(device.storage[key] ?? 'null');

export async function tap(...targets) {
  for (const target of targets) {
    fireEvent.press(
      screen.queryAllByTestId(target)[0] ??
        screen.getByRole('button', { name: target }),
    );
    await wait(0);
  }
}

export const type = (text) =>
  fireEvent.changeText(screen.getByTestId('name-field'), text);

export async function returnToApp() {
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );
  await wait(0);
}
