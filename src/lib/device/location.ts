import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { LocationService } from '@/types/services';

import { toPermissionState } from './permissions';

/** An "approximate location" grant gives 2 km or more, which cannot be compared with a site's radius. */
const MAX_UNCERTAINTY_M = 1000;

export const location: LocationService = {
  getPermission: async () => toPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionState(await Location.requestForegroundPermissionsAsync()),
  isEnabled: () => Location.hasServicesEnabledAsync(),
  async isPrecise() {
    const { ios, android } = await Location.getForegroundPermissionsAsync();
    return ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse';
  },
  async getPosition() {
    const { coords, mocked = false } = await Location.getCurrentPositionAsync({
      // On Android a lower accuracy excludes GPS, the only source without signal.
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    if (coords.accuracy !== null && coords.accuracy > MAX_UNCERTAINTY_M) {
      throw new Error(`coords.accuracy ${coords.accuracy} m exceeds ${MAX_UNCERTAINTY_M} m`);
    }
    return { latitude: coords.latitude, longitude: coords.longitude, mocked };
  },
  async openSettings() {
    // On Android the app's own page lacks the device's location switch.
    const opensDeviceSwitch =
      Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync());
    if (opensDeviceSwitch) await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    else await Linking.openSettings();
  },
};
