import { useNavigation } from '@react-navigation/native';
import { FormikProvider, type FormikContextType } from 'formik';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { GUTTER } from '@/constants/theme';

import { Footer } from '../layout/Footer';
import { Screen } from '../layout/Screen';
import { ScreenContent } from '../layout/ScreenContent';
import { ScreenHeader } from '../layout/ScreenHeader';
import { hideSuccessToast } from '../overlay/toastStore';
import { FormButtons, type SubmitProps } from './FormButtons';
import { useDiscardGuard } from './useDiscardGuard';

type FormScreenProps<Values> = SubmitProps & {
  /** The result of `useFormik`. Its async `onSubmit` awaits the save, then navigates away. */
  form: FormikContextType<Values>;
  title: string;
  headerRight?: ReactNode;
  children: ReactNode;
};

export function FormScreen<Values>({
  form,
  title,
  headerRight,
  children,
  ...submitProps
}: FormScreenProps<Values>): ReactElement {
  const navigation = useNavigation();
  useDiscardGuard(form);
  // The previous form's toast would cover this one's fields.
  useEffect(hideSuccessToast, []);
  return (
    <FormikProvider value={form}>
      <Screen>
        <ScreenHeader title={title} right={headerRight} backDisabled={form.isSubmitting} />
        <ScreenContent gap={GUTTER}>{children}</ScreenContent>
        <Footer>
          <FormButtons {...submitProps} onCancel={() => navigation.goBack()} />
        </Footer>
      </Screen>
    </FormikProvider>
  );
}
