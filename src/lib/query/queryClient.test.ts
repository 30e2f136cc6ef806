import { invalidateResources, queryClient } from './queryClient';

test('invalidating a resource covers its queries and their dependents, and no others', async () => {
  const queries = [
    { queryKey: ['holidays', 2027] },
    { queryKey: ['schedule'], meta: { dependsOn: ['holidays'] } },
    { queryKey: ['tasks'] },
  ];
  await Promise.all(queries.map((query) => queryClient.fetchQuery({ ...query, queryFn: () => 1 })));
  await invalidateResources('holidays');
  const invalidatedFlags = queries.map(
    ({ queryKey }) => queryClient.getQueryState(queryKey).isInvalidated,
  );
  expect(invalidatedFlags).toEqual([true, true, false]);
});
