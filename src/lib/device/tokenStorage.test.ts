import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const tokens = { accessToken: 'access-secret', refreshToken: 'refresh-secret' };

beforeEach(() => tokenStorage.save(tokens));

test('saved tokens are loaded', async () => {
  expect(await tokenStorage.load()).toEqual(tokens);
});

test('cleared tokens are not loaded', async () => {
  await tokenStorage.clear();
  expect(await tokenStorage.load()).toBeNull();
});

test('tokens that the keychain kept through an uninstall are not loaded', async () => {
  await AsyncStorage.clear();
  expect(await tokenStorage.load()).toBeNull();
});

test('tokens are excluded from backups', () => {
  const [, , options] = SecureStore.setItemAsync.mock.lastCall;
  expect(options).toEqual({ keychainAccessible: 'this-device-only' });
});

test('AsyncStorage holds no token', async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain('secret');
});
