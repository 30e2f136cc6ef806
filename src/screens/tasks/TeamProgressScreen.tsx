import type { ReactElement } from 'react';

import { ScreenContent } from '@/components/ui';

export function TeamProgressScreen(): ReactElement {
  return <ScreenContent>{null}</ScreenContent>;
}
