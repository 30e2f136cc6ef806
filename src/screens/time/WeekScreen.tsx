import type { ReactElement } from 'react';

import { ScreenContent } from '@/components/ui';

export function WeekScreen(): ReactElement {
  return <ScreenContent>{null}</ScreenContent>;
}
