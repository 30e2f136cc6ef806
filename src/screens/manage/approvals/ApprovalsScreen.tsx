import type { ReactElement } from 'react';

import { ScreenContent } from '@/components/ui';

export function ApprovalsScreen(): ReactElement {
  return <ScreenContent>{null}</ScreenContent>;
}
