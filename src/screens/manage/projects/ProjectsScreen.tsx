import type { ReactElement } from 'react';

import { ScreenContent } from '@/components/ui';

export function ProjectsScreen(): ReactElement {
  return <ScreenContent>{null}</ScreenContent>;
}
