import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SessionState } from '@/store/session';

const STORAGE_KEY = 'profile';

/** The last answer of `GET /me`. */
export type Profile = Pick<SessionState, 'status' | 'me'>;

export async function loadStoredProfile(): Promise<Profile | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json ? (JSON.parse(json) as Profile) : null;
}

export function storeProfile(profile: Profile): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(profile));
}

export function removeStoredProfile(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
