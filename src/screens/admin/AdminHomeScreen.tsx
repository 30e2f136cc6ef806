import type { ReactElement } from 'react';

import { ScreenContent } from '@/components/ui';

export function AdminHomeScreen(): ReactElement {
  return <ScreenContent>{null}</ScreenContent>;
}
