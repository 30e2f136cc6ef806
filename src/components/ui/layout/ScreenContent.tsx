import type { ReactElement, ReactNode } from 'react';

import { ADD_BUTTON_CLEARANCE, GAP, GUTTER } from '@/constants/theme';

import { FieldScrollView } from './FieldScrollView';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

type ScreenContentProps = {
  children: ReactNode;
  onRefresh?: () => unknown;
  hasAddButton?: boolean;
  gap?: number;
};

/** The scrolling body of a screen, with the page gutter and a gap between children. */
export function ScreenContent({
  children,
  onRefresh,
  hasAddButton = false,
  gap = GAP,
}: ScreenContentProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useBottomInset() + (hasAddButton ? ADD_BUTTON_CLEARANCE : GUTTER);
  return (
    <FieldScrollView
      refreshControl={refreshControl}
      contentContainerStyle={{ gap, paddingHorizontal: GUTTER, paddingTop: GAP, paddingBottom }}
    >
      {children}
    </FieldScrollView>
  );
}
