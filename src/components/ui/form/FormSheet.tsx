import { FormikProvider, type FormikContextType } from 'formik';
import type { ReactElement } from 'react';

import { Sheet, type SheetProps } from '../overlay/Sheet';
import { FormButtons, type SubmitProps } from './FormButtons';
import { useConfirmDiscard } from './useConfirmDiscard';

type FormSheetProps<Values> = SubmitProps &
  Pick<SheetProps, 'visible' | 'title' | 'onClose' | 'children'> & {
    /** The result of `useFormik`. Its async `onSubmit` awaits the save, then closes the sheet. */
    form: FormikContextType<Values>;
  };

/** Asks before discarding changes, and resets `form` once the sheet has closed. */
export function FormSheet<Values>({
  form,
  visible,
  title,
  onClose,
  children,
  ...submitProps
}: FormSheetProps<Values>): ReactElement {
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (form.isSubmitting) return;
    if (!form.dirty || (await confirmDiscard())) onClose();
  }

  return (
    <FormikProvider value={form}>
      <Sheet
        visible={visible}
        title={title}
        onClose={() => void requestClose()}
        onClosed={() => form.resetForm()}
        footer={<FormButtons {...submitProps} onCancel={() => void requestClose()} />}
      >
        {children}
      </Sheet>
    </FormikProvider>
  );
}
