import { FormikContext, type FormikContextType } from 'formik';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { FieldScrollContext } from '../layout/FieldScrollView';
import { Text } from '../Text';

export type FieldProps = {
  name: string;
  label: string;
  required?: boolean;
  hint?: string;
  disabled?: boolean;
  className?: string;
};

type FieldFrameProps = Partial<Omit<FieldProps, 'name' | 'disabled'>> & {
  error?: string;
  isFocused?: boolean;
  children: ReactNode;
};

/** Returns the classes of a field's filled box. */
export function getFieldBoxClassName(hasError: boolean, isFocused = false): string {
  const stateClassName = isFocused ? 'border-brand bg-card' : 'border-card bg-card';
  return `min-h-[52px] flex-row items-center rounded-2xl border ${hasError ? 'border-danger bg-danger-fill' : stateClassName}`;
}

/** The label above a control and the error or hint below it. Use it to build a custom field. */
export function Field({
  label,
  required = false,
  hint,
  error,
  isFocused = false,
  className = '',
  children,
}: FieldFrameProps): ReactElement {
  const fieldRef = useRef<View>(null);
  const scroller = useContext(FieldScrollContext);
  const form = useContext(FormikContext) as FormikContextType<unknown> | undefined;
  const finishedSubmitCount = form && !form.isSubmitting ? form.submitCount : 0;

  const reportError = useEffectEvent(() => {
    if (!error) return;
    const announcement = label ? `${label}: ${error}` : error;
    scroller?.reportInvalidField(fieldRef.current, finishedSubmitCount, announcement);
  });

  useEffect(() => {
    if (finishedSubmitCount > 0) reportError();
  }, [finishedSubmitCount]);

  useEffect(() => {
    if (!isFocused) return undefined;
    scroller?.setFocusedField(fieldRef.current);
    return () => scroller?.setFocusedField(null);
  }, [isFocused, scroller]);

  return (
    <View ref={fieldRef} collapsable={false} className={`gap-1.5 ${className}`}>
      {label ? (
        <View className="flex-row gap-1">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {required && (
            <Text aria-hidden variant="label" color="danger">
              *
            </Text>
          )}
        </View>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="secondary" color="danger">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
