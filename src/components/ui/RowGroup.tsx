import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

/** A card that draws a divider between its direct children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="rounded-2xl bg-card px-3.5 py-0.5">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
