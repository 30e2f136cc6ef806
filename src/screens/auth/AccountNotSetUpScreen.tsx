import UserQuestion01Icon from '@hugeicons/core-free-icons/UserQuestion01Icon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutLink } from '@/components/auth/SignOutLink';
import { showErrorToast } from '@/components/common';
import { Button, EmptyState, Screen, ScreenContent, showToast } from '@/components/ui';
import { useProfileRefresh } from '@/hooks/auth/useProfileRefresh';

export function AccountNotSetUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { isFetching, refetch } = useProfileRefresh();

  async function checkProfile(): Promise<void> {
    const { data, error } = await refetch();
    if (error) showErrorToast(error);
    else if (data?.status === 'profileNotFound') {
      showToast({ tone: 'info', message: t('notSetUp.unchanged') });
    }
  }

  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon={UserQuestion01Icon}
          tone="warning"
          title={t('notSetUp.title')}
          message={t('notSetUp.message')}
        />
        <Button label={t('notSetUp.checkAgain')} loading={isFetching} onPress={checkProfile} />
        <SignOutLink />
      </ScreenContent>
    </Screen>
  );
}
