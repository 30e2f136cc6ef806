import { useRef, type ReactElement } from 'react';

import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import type { Action } from '../types';
import { Sheet, type SheetProps } from './Sheet';

export type SheetAction = Action & {
  description?: string;
  destructive?: boolean;
  disabled?: boolean;
};

type ActionSheetProps = Pick<SheetProps, 'visible' | 'title' | 'onClose'> & {
  actions: SheetAction[];
};

/**
 * Runs the chosen action after the sheet has closed, so that it can open another modal or a system
 * picker. Keep the sheet mounted and toggle `visible`.
 */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const chosenAction = useRef<SheetAction | null>(null);

  function chooseAction(action: SheetAction): void {
    chosenAction.current = action;
    sheetProps.onClose();
  }

  function runChosenAction(): void {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onClosed={runChosenAction}>
      <RowGroup>
        {actions.map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            accessibilityLabel={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.destructive ? 'danger' : 'brand'}
            titleColor={action.destructive ? 'danger' : 'foreground'}
            disabled={action.disabled}
            hasChevron={false}
            onPress={() => chooseAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
