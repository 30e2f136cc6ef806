import { api, type BodyOf, type Schema } from '@/lib/api';
import { isForbidden } from '@/lib/errors';
import { reloadProfile, startSession } from '@/lib/session';

type CodeRedemption = Schema<'CodeRedemption'>;

const authActions = {
  async signIn(body: BodyOf<'post', '/auth/login'>): Promise<void> {
    await startSession(await api.post('/auth/login', { body }));
  },

  async acceptInvite(body: CodeRedemption): Promise<void> {
    await startSession(await api.post('/auth/accept-invite', { body }));
  },

  async requestPasswordReset(email: string): Promise<void> {
    await api.post('/auth/password-reset', { body: { email } });
  },

  async confirmPasswordReset(body: CodeRedemption): Promise<void> {
    await api.post('/auth/password-reset/confirm', { body });
  },

  async createFirm(body: BodyOf<'post', '/firms'>): Promise<void> {
    try {
      await api.post('/firms', { body });
    } catch (error) {
      // An earlier attempt whose reply was lost has created the firm.
      if (!isForbidden(error)) throw error;
    }
    await reloadProfile();
  },
};

/** Plain functions, not mutations, so that passwords and codes stay out of the mutation cache. */
export function useAuthActions(): typeof authActions {
  return authActions;
}
