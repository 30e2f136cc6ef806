import type { ComponentProps, ReactElement } from 'react';

import { FormSkeleton, Screen, ScreenHeader } from '@/components/ui';

import { QueryView } from './QueryView';

type Props = { title: string; query: ComponentProps<typeof QueryView>['query'] };

/** Replaces an editor while `query`, which its form needs, is loading or has failed. */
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
