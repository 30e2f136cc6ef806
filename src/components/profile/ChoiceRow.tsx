import { useState, type ReactElement } from 'react';

import { ListRow, PickerSheet, type IconSource, type Option } from '@/components/ui';

type Props<Value extends string> = {
  title: string;
  icon: IconSource;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** A row that shows a setting's value and opens its options. */
export function ChoiceRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        icon={icon}
        tone="brand"
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        visible={isOpen}
        title={title}
        options={options}
        selectedValues={[value]}
        onSelect={(option) => onChange(option.value)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
