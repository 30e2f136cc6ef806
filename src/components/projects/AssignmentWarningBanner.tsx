import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useAssignmentWarnings, type AssignmentPlan } from '@/hooks/projects/useAssignments';
import { useWarningMessages } from '@/hooks/projects/useWarningMessages';

/** Shows nothing after a failed check, since saving repeats it and reports the failure. */
export function AssignmentWarningBanner({
  plan,
}: {
  plan: AssignmentPlan | null;
}): ReactElement | null {
  const { t } = useTranslation('projects');
  const listWarningMessages = useWarningMessages();
  const { data } = useAssignmentWarnings(plan);
  const messages = data ? listWarningMessages(data) : [];
  if (messages.length === 0) return null;
  return <Banner tone="warning" title={t('warnings.title')} message={messages.join('\n')} />;
}
