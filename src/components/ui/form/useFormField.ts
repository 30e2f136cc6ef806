import { useField, useFormikContext } from 'formik';

type FormField<Value> = {
  value: Value;
  error: string | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
};

/** Binds a control to the formik value at `name`. `error` is set once the field has been touched. */
export function useFormField<Value>(name: string): FormField<Value> {
  const { submitCount } = useFormikContext();
  const [{ value }, { touched, error }, helpers] = useField<Value>(name);
  return {
    value,
    error: (touched || submitCount > 0) && typeof error === 'string' ? error : undefined,
    setValue: (nextValue) => void helpers.setValue(nextValue),
    markTouched: () => void helpers.setTouched(true),
  };
}
