import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShiftForm } from '@/components/clock/ShiftForm';
import { QueryError } from '@/components/common';
import { ErrorState, FormSkeleton, Screen, ScreenContent, ScreenHeader } from '@/components/ui';
import { useShiftFormSource } from '@/hooks/clock/useShiftFormSource';
import { useRouteParams } from '@/navigation/hooks';

export function ShiftEditorScreen(): ReactElement {
  const { t } = useTranslation('clock');
  const { date, shiftId } = useRouteParams<'ShiftEditor'>();
  const { source, isLoading, error, retry } = useShiftFormSource(date, shiftId);
  if (source) return <ShiftForm source={source} />;

  return (
    <Screen>
      <ScreenHeader title={t(shiftId ? 'editor.correctTitle' : 'shifts.add')} />
      <ScreenContent>
        {isLoading && <FormSkeleton />}
        {!isLoading && error && <QueryError error={error} onRetry={retry} />}
        {!isLoading && !error && <ErrorState message={t('editor.missing')} />}
      </ScreenContent>
    </Screen>
  );
}
