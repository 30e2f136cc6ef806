import { closeQueryCache, openQueryCache, saveQueryCache } from './persistence';
import { queryClient } from './queryClient';

test('a query restored after a restart is refetched, however recently it was stored', async () => {
  const fetchReport = (status) =>
    queryClient.fetchQuery({
      queryKey: ['time-reports'],
      queryFn: () => status,
      meta: { persist: true },
    });
  await openQueryCache('account-1');
  await fetchReport('submitted');
  await saveQueryCache();

  closeQueryCache();
  await openQueryCache('account-1');

  expect(queryClient.getQueryData(['time-reports'])).toBe('submitted');
  expect(await fetchReport('rejected')).toBe('rejected');
});
