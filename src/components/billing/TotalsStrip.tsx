import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatStrip, type Stat } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

type Props = {
  totals: { totalHours: number; totalAmount: string; currency: string; lineCount: number };
  showsAmount: boolean;
};

export function TotalsStrip({ totals, showsAmount }: Props): ReactElement {
  const { t } = useTranslation('billing');
  const { formatHours, formatMoney, formatNumber } = useFormat();
  const secondStat: Stat = showsAmount
    ? {
        label: t('amount'),
        value: formatMoney(totals.totalAmount, totals.currency),
        color: 'brand',
      }
    : { label: t('tabs.lines'), value: formatNumber(totals.lineCount) };
  return (
    <StatStrip stats={[{ label: t('hours'), value: formatHours(totals.totalHours) }, secondStat]} />
  );
}
