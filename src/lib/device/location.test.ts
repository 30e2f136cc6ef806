import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 'high' },
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

const point = { latitude: 52.5, longitude: 13.4 };

function setPosition({ accuracy = 12, mocked = false } = {}) {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...point, accuracy }, mocked });
}

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('the permission response %j is %s', async (response, expectedState) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await location.getPermission()).toBe(expectedState);
});

test('a position carries the mock flag', async () => {
  setPosition({ mocked: true });
  expect(await location.getPosition()).toEqual({ ...point, mocked: true });
});

test('a position is requested from GPS, without a system dialog', async () => {
  setPosition();
  await location.getPosition();
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: 'high',
    mayShowUserSettingsDialog: false,
  });
});

test('an approximate position is rejected', async () => {
  setPosition({ accuracy: 2000 });
  await expect(location.getPosition()).rejects.toThrow('coords.accuracy 2000 m');
});

test.each([
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
])('isPrecise for the grant %j is %s', async (details, expectedResult) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...details });
  expect(await location.isPrecise()).toBe(expectedResult);
});

test("with location switched off, Android opens the device's switch and iOS the app's settings", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await location.openSettings();
  expect([Linking.sendIntent.mock.calls, Linking.openSettings.mock.calls]).toEqual(
    Platform.OS === 'android' ? [[['android.settings.LOCATION_SOURCE_SETTINGS']], []] : [[], [[]]],
  );
});
