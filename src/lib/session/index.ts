import { replaceEqualDeep } from '@tanstack/react-query';

import { api } from '@/lib/api';
import { clearCredentials, revokeTokens, setCredentials } from '@/lib/api/credentials';
import { ApiError, isRefusal } from '@/lib/errors';
import { clearQueryCache, closeQueryCache, openQueryCache } from '@/lib/query/persistence';
import { SIGNED_OUT, useSessionStore } from '@/store/session';
import type { Tokens, TokenStorage } from '@/types/services';

import {
  loadStoredProfile,
  removeStoredProfile,
  storeProfile,
  type Profile,
} from './storedProfile';

const UNKNOWN_PROFILE: Profile = { status: 'profileUnknown', me: null };

let tokenStorage: TokenStorage;

function activateTokens(tokens: Tokens): void {
  setCredentials(tokens, {
    onRotated: (rotatedTokens) => tokenStorage.save(rotatedTokens),
    onRefreshRefused: () => endSession({ hasExpired: true }),
  });
}

/** Removes tokens, profile and query cache. Keys that features store per account remain. */
async function endSession({ hasExpired }: { hasExpired: boolean }): Promise<void> {
  clearCredentials();
  useSessionStore.setState({ ...SIGNED_OUT, hasExpired });
  await Promise.all([tokenStorage.clear(), removeStoredProfile(), clearQueryCache()]);
}

/** Resumes the stored session from the phone's storage alone, with no request. */
export async function restoreSession(storage: TokenStorage): Promise<void> {
  tokenStorage = storage;
  closeQueryCache();
  // Unreadable storage, such as a keystore after a device restore, leads to sign-in.
  const [tokens, profile] = await Promise.all([
    storage.load().catch(() => null),
    loadStoredProfile().catch(() => null),
  ]);
  if (!tokens) {
    clearCredentials();
    useSessionStore.setState(SIGNED_OUT);
    return;
  }
  activateTokens(tokens);
  if (profile?.me) await openQueryCache(profile.me.id);
  useSessionStore.setState({ ...SIGNED_OUT, ...(profile ?? UNKNOWN_PROFILE) });
}

async function fetchProfile(): Promise<Profile> {
  try {
    return { status: 'signedIn', me: await api.get('/me') };
  } catch (error) {
    if (!isRefusal(error) || error.status !== 404) throw error;
    const status = error.code === 'firm_setup_required' ? 'firmSetupRequired' : 'profileNotFound';
    return { status, me: null };
  }
}

/** Loads `GET /me` into the session store and returns the resulting profile. */
export async function reloadProfile(): Promise<Profile> {
  const profile = await fetchProfile();
  // Awaited after the state change: a sign-out during the writes must not be overwritten.
  const storageWrites = [storeProfile(profile), profile.me && openQueryCache(profile.me.id)];
  useSessionStore.setState(({ status, me, isNewFirm }) => ({
    status: profile.status,
    // An unchanged profile keeps its identity, so that no screen renders again.
    me: replaceEqualDeep(me, profile.me),
    hasExpired: false,
    isNewFirm: isNewFirm || status === 'firmSetupRequired',
  }));
  await Promise.allSettled(storageWrites);
  return profile;
}

/** Begins a session with the tokens of a sign-in or an accepted invite. */
export async function startSession(tokens: Tokens): Promise<void> {
  if (useSessionStore.getState().status !== 'signedOut') await signOut();
  // Removed first, so that an interruption cannot pair these tokens with another account's data.
  await Promise.all([removeStoredProfile(), clearQueryCache()]);
  await tokenStorage.save(tokens);
  activateTokens(tokens);
  try {
    await reloadProfile();
  } catch (error) {
    if (error instanceof ApiError && error.kind === 'sessionEnded') throw error;
    // The tokens are kept, since an invite code cannot be used twice.
    useSessionStore.setState(UNKNOWN_PROFILE);
  }
  useSessionStore.setState(({ signInCount }) => ({ signInCount: signInCount + 1 }));
}

/** Signs out at once. The server is told if it can be reached; otherwise its session expires. */
export async function signOut(): Promise<void> {
  const tokens = clearCredentials();
  if (tokens) revokeTokens(tokens).catch(() => undefined);
  await endSession({ hasExpired: false });
}
