import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { LocationService } from '@/types/services';

import { toPermissionState } from './permissions';

export const location: LocationService = {
  getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await Location.requestForegroundPermissionsAsync()),
  isEnabled: () => Location.hasServicesEnabledAsync(),
  async getPosition() {
    const { coords, mocked = false } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    });
    return { latitude: coords.latitude, longitude: coords.longitude, mocked };
  },
  openSettings: () => Linking.openSettings(),
};
