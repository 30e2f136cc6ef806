import type { ReactElement } from 'react';

import { ScreenContent } from '@/components/ui';

export function ClockScreen(): ReactElement {
  return <ScreenContent>{null}</ScreenContent>;
}
