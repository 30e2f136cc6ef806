import type { ReactElement } from 'react';

import { ScreenContent } from '@/components/ui';

export function DayScreen(): ReactElement {
  return <ScreenContent>{null}</ScreenContent>;
}
