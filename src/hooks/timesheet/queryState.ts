/** What `QueryView` needs of a query, for hooks that derive their data from several. */
export type QueryState<Data> = {
  data: Data | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): unknown;
};
