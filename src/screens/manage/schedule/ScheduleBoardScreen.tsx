import type { ReactElement } from 'react';

import { ScreenContent } from '@/components/ui';

export function ScheduleBoardScreen(): ReactElement {
  return <ScreenContent>{null}</ScreenContent>;
}
