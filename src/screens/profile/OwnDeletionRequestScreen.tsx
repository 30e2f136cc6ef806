import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common';
import { ErasureSummary } from '@/components/privacy/ErasureSummary';
import { Banner, Button, Footer, Screen, ScreenContent, ScreenHeader, Text } from '@/components/ui';
import { useOwnDeletionRequest, useRequestDeletion } from '@/hooks/privacy/useDeletionRequests';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useMe';
import { getDateInZone } from '@/utils/zonedTime';

export function OwnDeletionRequestScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  const { formatDate } = useFormat();
  const { timeZone } = useMe().firm;
  const query = useOwnDeletionRequest();
  const requestDeletion = useRequestDeletion();

  return (
    <Screen>
      <ScreenHeader title={t('own.title')} />
      <QueryView query={query}>
        {(request) => (
          <>
            <ScreenContent onRefresh={query.refetch}>
              {request && request.status !== 'done' && (
                <Banner
                  tone={request.status === 'open' ? 'warning' : 'info'}
                  title={t(`own.${request.status}.title`)}
                  message={t(`own.${request.status}.message`, {
                    name: request.decidedByName,
                    date: formatDate(
                      getDateInZone(request.decidedAt ?? request.createdAt, timeZone),
                    ),
                  })}
                />
              )}
              <Text color="secondary">{t('own.introduction')}</Text>
              <ErasureSummary />
            </ScreenContent>
            {request?.status !== 'open' && (
              <Footer>
                <Button
                  variant="danger"
                  label={t('own.send')}
                  loading={requestDeletion.isPending}
                  onPress={() => requestDeletion.mutate()}
                />
              </Footer>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
