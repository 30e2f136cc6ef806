// Plain functions, not mutations, so that passwords and codes stay out of the mutation cache.

import { api, type BodyOf, type Schema } from '@/lib/api';
import { isForbidden } from '@/lib/errors';
import { reloadProfile, startSession } from '@/lib/session';

export async function signIn(body: BodyOf<'post', '/auth/login'>): Promise<void> {
  await startSession(await api.post('/auth/login', { body }));
}

export async function acceptInvite(body: Schema<'CodeRedemption'>): Promise<void> {
  await startSession(await api.post('/auth/accept-invite', { body }));
}

export async function requestPasswordReset(email: string): Promise<void> {
  await api.post('/auth/password-reset', { body: { email } });
}

export async function confirmPasswordReset(body: Schema<'CodeRedemption'>): Promise<void> {
  await api.post('/auth/password-reset/confirm', { body });
}

export async function createFirm(body: BodyOf<'post', '/firms'>): Promise<void> {
  try {
    await api.post('/firms', { body });
  } catch (error) {
    // A 403 means that an earlier attempt, whose response was lost, has created the firm.
    if (!isForbidden(error)) throw error;
  }
  await reloadProfile();
}
