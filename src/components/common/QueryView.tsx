import type { ReactElement, ReactNode } from 'react';

import { DetailSkeleton, ScreenContent } from '@/components/ui';
import { isRefusal } from '@/lib/errors';

import { QueryError } from './QueryError';
import { StaleDataBanner } from './StaleDataBanner';

type Props<Data> = {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch(): unknown };
  skeleton?: ReactElement;
  /** Set it on a screen that has an offline banner of its own. */
  hideStaleBanner?: boolean;
  /** Renders the screen's body, usually a `ScreenContent` and a `Footer`. */
  children(data: Data): ReactNode;
};

/** The body of a screen that shows one query: loading, error, offline, not allowed, or its data. */
export function QueryView<Data>({
  query: { data, error, isFetching, refetch },
  skeleton = <DetailSkeleton />,
  hideStaleBanner = false,
  children,
}: Props<Data>): ReactElement {
  const retry = (): unknown => refetch();

  // After a refusal the cached data is deleted or no longer the user's to see.
  if (data === undefined || isRefusal(error)) {
    return (
      <ScreenContent>
        {error && !isFetching ? <QueryError error={error} onRetry={retry} /> : skeleton}
      </ScreenContent>
    );
  }
  return (
    <>
      {!hideStaleBanner && <StaleDataBanner error={error} onRetry={retry} className="mx-4 mt-3" />}
      {children(data)}
    </>
  );
}
