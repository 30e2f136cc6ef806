import type { ComponentProps, ReactElement } from 'react';

import { QueryView } from '@/components/common';
import { FormSkeleton, Screen, ScreenHeader } from '@/components/ui';

type Props = { title: string; query: ComponentProps<typeof QueryView>['query'] };

/** Stands in for an editor while `query`, which its form needs, is loading or has failed. */
export function EditorLoader({ title, query }: Props): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryView query={query} skeleton={<FormSkeleton count={6} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
