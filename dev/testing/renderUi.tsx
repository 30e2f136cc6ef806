import { render, type RenderResult } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { UiProvider } from '@/components/ui';
import '@/lib/i18n';

/** Renders a design-system component with the theme, overlay hosts and translations only. */
export function renderUi(element: ReactElement): RenderResult {
  return render(element, { wrapper: UiProvider });
}
