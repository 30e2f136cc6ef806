import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common';
import { DeletionDecision } from '@/components/privacy/DeletionDecision';
import { DeletionRequestCard } from '@/components/privacy/DeletionRequestCard';
import { ErasurePreview } from '@/components/privacy/ErasurePreview';
import { ErasureSummary } from '@/components/privacy/ErasureSummary';
import { Banner, Screen, ScreenContent, ScreenHeader } from '@/components/ui';
import { useDeletionRequest } from '@/hooks/privacy/useDeletionRequests';
import { useRouteParams } from '@/navigation/hooks';

export function DeletionRequestDetailScreen(): ReactElement {
  const { t } = useTranslation(['privacy', 'people']);
  const query = useDeletionRequest(useRouteParams<'DeletionRequestDetail'>().requestId);

  return (
    <Screen>
      <ScreenHeader title={t('detail.title')} />
      <QueryView query={query}>
        {(request) => (
          <>
            <ScreenContent onRefresh={query.refetch}>
              <DeletionRequestCard request={request} />
              {request.status === 'open' ? (
                <>
                  {request.isLastHrAdministrator && (
                    <Banner tone="danger" message={t('people:errors.last_hr_administrator')} />
                  )}
                  <ErasurePreview employeeId={request.employeeId} />
                  <ErasureSummary />
                </>
              ) : (
                <Banner tone="info" message={t(`detail.${request.status}`)} />
              )}
            </ScreenContent>
            {request.status === 'open' && <DeletionDecision request={request} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
