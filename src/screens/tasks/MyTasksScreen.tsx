import type { ReactElement } from 'react';

import { ScreenContent } from '@/components/ui';

export function MyTasksScreen(): ReactElement {
  return <ScreenContent>{null}</ScreenContent>;
}
