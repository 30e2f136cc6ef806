import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/lib/errors';
import { queryClient } from '@/lib/query/queryClient';
import { startApp } from '@/lib/startApp';
import { useSessionStore } from '@/store/session';
import { startTestSession } from '@dev/testing/environment';
import { buildMe } from '@dev/testing/fixtures';
import { createDeferred } from '@dev/testing/replies';

import { signOut } from '.';

function fetchWeek(queryFn, queryKey = ['time-reports']) {
  return queryClient.prefetchQuery({ queryKey, queryFn, meta: { persist: true }, staleTime: 0 });
}

afterEach(() => jest.useRealTimers());

test('a start with an expired token restores the profile and makes no request', async () => {
  const { server, services } = await startTestSession();
  server.expireAccessTokens();
  await startApp(services);
  expect(useSessionStore.getState()).toMatchObject({ status: 'signedIn', me: buildMe() });
  expect(server.getRequests('get', '/me')).toEqual([]);
});

test('unreadable token storage leads to sign-in', async () => {
  const { services } = await startTestSession();
  services.tokenStorage.load = () => Promise.reject(new Error('Could not decrypt the value'));
  await startApp(services);
  expect(useSessionStore.getState().status).toBe('signedOut');
});

test('only marked queries survive a restart, eight weeks later too', async () => {
  const { services } = await startTestSession();
  await queryClient.prefetchQuery({ queryKey: ['employees'], queryFn: () => 'directory' });
  await fetchWeek(() => 'week');

  jest.useFakeTimers({ now: Date.now() + 56 * 86_400_000, advanceTimers: true });
  await startApp(services);

  expect(queryClient.getQueryData(['time-reports'])).toBe('week');
  expect(queryClient.getQueryData(['employees'])).toBeUndefined();
});

test.each([
  ['offline', 'week'],
  ['refused', undefined],
])('after a refetch that failed as %s, a restart has the data %s', async (kind, expectedData) => {
  const { services } = await startTestSession();
  await fetchWeek(() => 'week');
  await fetchWeek(() => Promise.reject(new ApiError(kind, 'Refetch failed')));
  await fetchWeek(() => 'other week', ['time-reports', 'other']);
  await startApp(services);
  expect(queryClient.getQueryData(['time-reports'])).toBe(expectedData);
});

test('an oversized query does not displace the others', async () => {
  const { services } = await startTestSession();
  await fetchWeek(() => 'week');
  await fetchWeek(() => 'x'.repeat(700_000), ['tasks']);
  await startApp(services);
  expect(queryClient.getQueryData(['time-reports'])).toBe('week');
  expect(queryClient.getQueryData(['tasks'])).toBeUndefined();
});

test("another account does not get the first one's stored queries", async () => {
  await startTestSession();
  await fetchWeek(() => 'week');
  await startTestSession({ me: buildMe('employee', { id: 'employee-jonas' }) });
  expect(queryClient.getQueryData(['time-reports'])).toBeUndefined();
});

test('sign-out removes tokens, profile and cache, and keeps the queue', async () => {
  const { device } = await startTestSession();
  await fetchWeek(() => 'week');
  await AsyncStorage.setItem('queue:employee-ana', '[]');
  await signOut();
  expect(device.tokens).toBeNull();
  expect(queryClient.getQueryData(['time-reports'])).toBeUndefined();
  expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual(['queue:employee-ana', 'settings']);
});

test('sign-out ends the server session even when the access token has expired', async () => {
  const { server } = await startTestSession();
  const logout = createDeferred();
  server.on('post', '/auth/logout', ({ headers }) => logout.resolve(headers.Authorization));
  server.expireAccessTokens();
  await signOut();
  expect(await logout.promise).toBe('Bearer access-2');
});
