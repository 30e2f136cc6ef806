import type { ReactElement } from 'react';

import { ScreenContent } from '@/components/ui';

export function BillingScreen(): ReactElement {
  return <ScreenContent>{null}</ScreenContent>;
}
