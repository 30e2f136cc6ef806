import { FormikProvider, type FormikContextType } from 'formik';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Banner, Button, Logo, Screen, ScreenContent, ScreenHeader, Text } from '@/components/ui';
import { GUTTER } from '@/constants/theme';

type Props<Values> = {
  /** From `useAuthForm`. */
  form: FormikContextType<Values>;
  /** The logo heads a first screen, and a back button a pushed one. */
  top: 'logo' | 'back';
  title: string;
  subtitle: string;
  submitLabel: string;
  children: ReactNode;
  /** Follows the submit button. */
  footer?: ReactNode;
};

/** The layout of the screens before the tabs. */
export function AuthForm<Values>({
  form,
  top,
  title,
  subtitle,
  submitLabel,
  children,
  footer,
}: Props<Values>): ReactElement {
  function submitForm(): void {
    Keyboard.dismiss();
    form.handleSubmit();
  }

  return (
    <FormikProvider value={form}>
      <Screen>
        {top === 'back' && <ScreenHeader backDisabled={form.isSubmitting} />}
        <ScreenContent gap={GUTTER}>
          {top === 'logo' && (
            <View className="pb-6 pt-12">
              <Logo withName />
            </View>
          )}
          <View className="gap-1.5 pb-2">
            <Text role="heading" variant="display">
              {title}
            </Text>
            <Text color="secondary">{subtitle}</Text>
          </View>
          {children}
          {form.status ? <Banner tone="danger" message={form.status} /> : null}
          <Button label={submitLabel} loading={form.isSubmitting} onPress={submitForm} />
          {footer}
        </ScreenContent>
      </Screen>
    </FormikProvider>
  );
}
