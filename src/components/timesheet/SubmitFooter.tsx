import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Footer } from '@/components/ui';
import { useSubmitWeek } from '@/hooks/timesheet/useSubmitWeek';
import type { TimesheetWeek } from '@/utils/timesheet/entryRules';

export function SubmitFooter({ week }: { week: TimesheetWeek }): ReactElement {
  const { t } = useTranslation('timesheet');
  const { submitWeek, isSubmitting } = useSubmitWeek(week);
  return (
    <Footer>
      <Button
        label={t(week.report?.status === 'rejected' ? 'submit.again' : 'submit.action')}
        disabled={week.entries.length === 0}
        loading={isSubmitting}
        onPress={submitWeek}
      />
    </Footer>
  );
}
