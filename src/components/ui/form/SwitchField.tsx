import type { ReactElement } from 'react';

import { Switch } from '../Switch';
import { Field, type FieldProps } from './Field';
import { useFormField } from './useFormField';

export function SwitchField({
  name,
  label,
  hint,
  disabled,
  className = '',
}: Omit<FieldProps, 'required'>): ReactElement {
  const { value, error, setValue } = useFormField<boolean>(name);
  return (
    <Field error={error} className={`-my-1.5 ${className}`}>
      <Switch
        label={label}
        description={hint}
        value={value}
        onValueChange={setValue}
        disabled={disabled}
      />
    </Field>
  );
}
