import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SignOutLink } from '@/components/auth/SignOutLink';
import { QueryError } from '@/components/common';
import { Logo, Screen, ScreenContent, Spinner } from '@/components/ui';
import { useProfileRefresh } from '@/hooks/auth/useProfileRefresh';

/** Shown when the sign-in succeeded but `GET /me` did not. */
export function ProfileLoadingScreen(): ReactElement {
  const { error, isFetching, refetch } = useProfileRefresh();
  return (
    <Screen>
      <ScreenContent>
        {error && !isFetching ? (
          <QueryError error={error} onRetry={refetch} />
        ) : (
          <View className="grow items-center justify-center gap-6">
            <Logo size={72} />
            <Spinner />
          </View>
        )}
        <SignOutLink />
      </ScreenContent>
    </Screen>
  );
}
