import type { ReactElement } from 'react';

import { ScreenContent } from '@/components/ui';

export function MyScheduleScreen(): ReactElement {
  return <ScreenContent>{null}</ScreenContent>;
}
