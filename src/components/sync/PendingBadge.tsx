import ReloadIcon from '@hugeicons/core-free-icons/ReloadIcon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

export function PendingBadge({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation('sync');
  return <Badge tone="warning" icon={ReloadIcon} label={t('pending')} className={className} />;
}
