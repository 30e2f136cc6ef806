import { create } from 'zustand';

import type { Schema } from '@/lib/api/types';

export type Me = Schema<'Me'>;
export type Permission = Me['permissions'][number];

export type SessionStatus =
  | 'signedOut'
  /** The account has tokens, but `GET /me` has not answered yet. */
  | 'profileUnknown'
  | 'firmSetupRequired'
  | 'profileNotFound'
  | 'signedIn';

export type SessionState = {
  status: SessionStatus;
  /** Set only while `status` is `signedIn`. */
  me: Me | null;
  /** The server ended the last session; the user did not sign out. */
  hasExpired: boolean;
  /** The account created its firm during this session, so the app opens on Admin. */
  isNewFirm: boolean;
  /** Distinguishes a session from the one that it replaces, of the same account too. */
  signInCount: number;
};

export const SIGNED_OUT: Omit<SessionState, 'signInCount'> = {
  status: 'signedOut',
  me: null,
  hasExpired: false,
  isNewFirm: false,
};

/** Written only by `lib/session`. */
export const useSessionStore = create<SessionState>(() => ({ ...SIGNED_OUT, signInCount: 0 }));
