import { randomUUID } from 'node:crypto';

import { anonymousApi, ApiClient } from './api';

export type Credentials = { email: string; password: string };

/** An employee with an account, and an API client that is signed in to it. */
export type User = Credentials & { id: string; fullName: string; api: ApiClient };

export const PASSWORD = 'correct-horse-42';

/** A name of 60 characters, the longest that layouts are checked with. */
export const LONG_NAME = 'Maria da Conceição Albuquerque de Vasconcelos Montenegro Jr.';

/** Returns an address that no other test uses, since addresses are unique on the server. */
export function createEmail(prefix: string): string {
  return `${prefix}.${randomUUID().slice(0, 8)}@example.com`;
}

/** Invites the owner of a new firm, as the server's operator would. */
export async function inviteOwner(): Promise<{ email: string; code: string }> {
  const email = createEmail('owner');
  const { code } = await anonymousApi.post<{ code: string }>('/dev/owner-invites', { email });
  return { email, code };
}

/** Sets the invited account's password to `PASSWORD` and returns its signed-in API client. */
export function acceptInvite(invite: { email: string; code: string }): Promise<ApiClient> {
  return startSession('/auth/accept-invite', { ...invite, password: PASSWORD });
}

export function signInToApi({ email, password }: Credentials): Promise<ApiClient> {
  return startSession('/auth/login', { email, password });
}

async function startSession(path: string, body: object): Promise<ApiClient> {
  const { accessToken } = await anonymousApi.post<{ accessToken: string }>(path, body);
  return new ApiClient(accessToken);
}
