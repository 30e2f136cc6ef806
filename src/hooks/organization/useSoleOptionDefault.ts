import { setIn, useFormikContext, type FormikValues } from 'formik';
import { useEffect } from 'react';

/** Fills the empty field `name` with `soleValue`. An unchanged form still closes without a question. */
export function useSoleOptionDefault(name: string, soleValue: string | undefined): void {
  const { values, dirty, resetForm, setFieldValue } = useFormikContext<FormikValues>();
  useEffect(() => {
    if (!soleValue || values[name] !== '') return;
    if (dirty) void setFieldValue(name, soleValue);
    else resetForm({ values: setIn(values, name, soleValue) });
  }, [name, soleValue, values, dirty, resetForm, setFieldValue]);
}
