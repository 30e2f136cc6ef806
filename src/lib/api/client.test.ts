import { onlineManager } from '@tanstack/react-query';

import { ApiError, isRefusal } from '@/lib/errors';
import { signOut, startSession } from '@/lib/session';
import { useSessionStore } from '@/store/session';
import { useSettingsStore } from '@/store/settings';
import { startTestSession } from '@dev/testing/environment';
import { buildMe } from '@dev/testing/fixtures';
import {
  captivePortalPage,
  createDeferred,
  file,
  page,
  problem,
  Reply,
  throwNetworkError,
  throwTimeout,
} from '@dev/testing/replies';

import { api } from './client';

describe('failures', () => {
  test('a 4xx problem is a refusal with its code', async () => {
    const { server } = await startTestSession();
    server.on('get', '/me', () => problem(409, 'report_locked'));
    expect(isRefusal(await api.get('/me').catch((error) => error), 'report_locked')).toBe(true);
  });

  test.each([
    ['a timeout', throwTimeout, 'timeout'],
    ['no answer', throwNetworkError, 'unreachable'],
    ['an HTML page with status 200', captivePortalPage, 'unreachable'],
    ['an HTML page with status 403', () => new Reply(403, 'text/html', '<p>'), 'unreachable'],
    ['truncated JSON', () => new Reply(200, 'application/json', '{"id'), 'unreachable'],
    ['a 503', () => problem(503, 'database_unavailable'), 'unavailable'],
    ['a 429', () => problem(429, 'too_many_attempts'), 'unavailable'],
  ])('%s is retryable', async (_name, handler, kind) => {
    const { server } = await startTestSession();
    server.on('get', '/me', handler);
    await expect(api.get('/me')).rejects.toMatchObject({ kind });
  });

  test('a stale offline report does not stop a request, and is corrected by it', async () => {
    await startTestSession();
    onlineManager.setOnline(false);
    await api.get('/me');
    expect(onlineManager.isOnline()).toBe(true);
  });
});

describe('refresh', () => {
  test('concurrent 401s share one refresh, whose tokens are stored', async () => {
    const { server, device } = await startTestSession();
    server.expireAccessTokens();
    await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);
    expect(server.getRequests('post', '/auth/refresh')).toHaveLength(1);
    expect(device.tokens.refreshToken).toBe('refresh-2');
  });

  test('a refused refresh signs out, and is not a refusal of the request', async () => {
    const { server, device } = await startTestSession();
    server.endSessions();
    await expect(api.get('/me')).rejects.toMatchObject({ kind: 'sessionEnded' });
    expect(useSessionStore.getState()).toMatchObject({ status: 'signedOut', hasExpired: true });
    expect(device.tokens).toBeNull();
  });

  test.each([
    ['times out', throwTimeout],
    ['gets a 503', () => problem(503, 'database_unavailable')],
    ['gets a portal page with status 401', () => new Reply(401, 'text/html', '<p>')],
  ])('a refresh that %s keeps the session', async (_name, handler) => {
    const { server } = await startTestSession();
    server.on('post', '/auth/refresh', handler).expireAccessTokens();
    await expect(api.get('/me')).rejects.toBeInstanceOf(ApiError);
    expect(useSessionStore.getState().status).toBe('signedIn');
  });

  test('a second 401 is not refreshed again', async () => {
    const { server } = await startTestSession();
    server.on('get', '/me', () => problem(401, 'unauthenticated'));
    await expect(api.get('/me')).rejects.toMatchObject({ kind: 'sessionEnded' });
    expect(server.getRequests('post', '/auth/refresh')).toHaveLength(1);
  });
});

describe('accounts', () => {
  test.each([
    ['success', () => buildMe()],
    ['401', () => problem(401, 'unauthenticated')],
  ])('a late %s is neither returned nor repeated under the next account', async (_name, reply) => {
    const { server } = await startTestSession();
    const answer = createDeferred();
    server.on('patch', '/me', () => answer.promise.then(reply));
    const request = api.patch('/me', { body: { language: 'es' } });

    await signOut();
    server.me = buildMe('employee', { id: 'employee-jonas' });
    await startSession(server.issueTokens());
    answer.resolve();

    await expect(request).rejects.toMatchObject({ kind: 'sessionEnded' });
    expect(server.getRequests('patch', '/me')).toHaveLength(1);
  });

  test('a refresh that answers after sign-out stores no tokens', async () => {
    const { server, device } = await startTestSession();
    const started = createDeferred();
    const answer = createDeferred();
    server.expireAccessTokens();
    server.on('post', '/auth/refresh', async () => {
      started.resolve();
      await answer.promise;
      return server.issueTokens();
    });
    const request = api.get('/me');

    await started.promise;
    await signOut();
    answer.resolve();

    await expect(request).rejects.toMatchObject({ kind: 'sessionEnded' });
    expect(device.tokens).toBeNull();
  });

  test("a request with another account's id is not sent", async () => {
    const { server } = await startTestSession();
    await expect(api.get('/me', { accountId: 'employee-jonas' })).rejects.toMatchObject({
      kind: 'sessionEnded',
    });
    expect(server.getRequests('get', '/me')).toEqual([]);
  });
});

describe('requests', () => {
  test('a request names the language in use', async () => {
    const { server } = await startTestSession();
    useSettingsStore.getState().setLanguage('pt-BR');
    await api.get('/me');
    expect(server.getRequests('get', '/me')[0].headers['Accept-Language']).toBe('pt-BR');
  });

  test('a path value cannot change the route', async () => {
    const { server } = await startTestSession();
    server.on('get', '/projects/{id}', ({ url }) => ({ url }));
    expect(await api.get('/projects/{id}', { path: { id: 'a/b?c' } })).toEqual({
      url: '/projects/a%2Fb%3Fc',
    });
  });

  test('getAll follows the cursors', async () => {
    const { server } = await startTestSession();
    server.on('get', '/projects', ({ query }) => (query.cursor ? page([3]) : page([1, 2], 'next')));
    expect(await api.getAll('/projects')).toEqual([1, 2, 3]);
  });

  test('a download returns the bytes and their media type', async () => {
    const { server } = await startTestSession();
    server.on('get', '/export', () => file('text/csv; charset=utf-8', 'a,b'));
    const { bytes, ...metadata } = await api.download('/export', { fileName: 'hours.csv' });
    expect(metadata).toEqual({ name: 'hours.csv', mimeType: 'text/csv' });
    expect(new TextDecoder().decode(bytes)).toBe('a,b');
  });

  test('a refused download has its code', async () => {
    const { server } = await startTestSession();
    server.on('get', '/export', () => problem(404, 'not_found'));
    await expect(api.download('/export', { fileName: 'hours.csv' })).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  test("a portal's page is not a download", async () => {
    const { server } = await startTestSession();
    server.on('get', '/export', captivePortalPage);
    await expect(api.download('/export', { fileName: 'hours.csv' })).rejects.toMatchObject({
      kind: 'unreachable',
    });
  });
});
