import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenContent } from '@/components/ui';

function RecoveryScreen({ onReload }: { onReload(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenContent>
        <EmptyState
          icon={Alert02Icon}
          tone="danger"
          title={t('recovery.title')}
          message={t('recovery.message')}
          action={{ label: t('recovery.restart'), onPress: onReload }}
        />
      </ScreenContent>
    </Screen>
  );
}

type Props = PropsWithChildren<{ onReload?: () => void }>;
type State = { hasError: boolean };

/** Replaces the screens after a render error. Reloading remounts them. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  private reload(): void {
    this.props.onReload?.();
    this.setState({ hasError: false });
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onReload={() => this.reload()} />;
  }
}
