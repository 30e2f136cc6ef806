import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 'high' },
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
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
