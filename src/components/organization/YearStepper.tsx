import type { ReactElement } from 'react';

import { PeriodStepper } from '@/components/ui';

const MIN_YEAR = 2000;
const MAX_YEAR = 2100;

type Props = { year: number; onChange(year: number): void };

export function YearStepper({ year, onChange }: Props): ReactElement {
  return (
    <PeriodStepper
      unit="year"
      title={String(year)}
      onPrevious={() => onChange(year - 1)}
      onNext={() => onChange(year + 1)}
      previousDisabled={year <= MIN_YEAR}
      nextDisabled={year >= MAX_YEAR}
    />
  );
}
