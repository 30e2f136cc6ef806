import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

type ListCellProps = ComponentProps<typeof View> & { index?: number };

/**
 * A layout event can arrive after its row was removed or recycled, and FlashList throws when the
 * old index is past the end of the list. This cell reports to its current row, or not at all.
 */
export function ListCell({ onLayout, index: _index, ...viewProps }: ListCellProps): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
