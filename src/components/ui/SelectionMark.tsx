import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';

type SelectionMarkProps = { kind: 'checkbox' | 'radio'; selected: boolean };

/** The drawing only. Its parent carries the role and the checked state. */
export function SelectionMark({ kind, selected }: SelectionMarkProps): ReactElement {
  return (
    <View
      className={`h-6 w-6 items-center justify-center ${kind === 'radio' ? 'rounded-full' : 'rounded-lg'} ${selected ? 'bg-primary' : 'border-[1.5px] border-neutral-bar'}`}
    >
      {selected && kind === 'checkbox' && (
        <Icon icon={Tick02Icon} size={16} color="on-primary" strokeWidth={2.5} />
      )}
      {selected && kind === 'radio' && <View className="h-2.5 w-2.5 rounded-full bg-on-primary" />}
    </View>
  );
}
