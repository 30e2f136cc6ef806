import type { FormikContextType } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { showToast } from '@/components/ui';
import { useServices } from '@/context/services';
import { useApiForm } from '@/hooks/useApiForm';
import { i18n } from '@/lib/i18n';
import {
  endDate,
  getRequiredMessage,
  MAX_COMMENT_LENGTH,
  optionalText,
  requiredChoice,
} from '@/lib/validation';
import { useAppNavigation } from '@/navigation/hooks';
import { isLeaveTooLong, type LeaveKind } from '@/utils/leave';

import { useCreateLeave } from './useLeaveMutations';

export type LeaveFormValues = {
  employeeId: string;
  kind: LeaveKind;
  startDate: string;
  endDate: string;
  note: string;
};

const leaveSchema = object({
  employeeId: requiredChoice(),
  startDate: requiredChoice(),
  endDate: endDate()
    .required(getRequiredMessage)
    .test(
      'maxDayCount',
      () => i18n.t('leave:errors.leave_too_long'),
      (end, { parent }) => !isLeaveTooLong(parent.startDate ?? end, end),
    ),
  note: optionalText({ max: MAX_COMMENT_LENGTH }),
});

/** Saves leave for `employeeId`, which is empty while HR has not chosen one, and closes the screen. */
export function useLeaveForm(employeeId: string): FormikContextType<LeaveFormValues> {
  const { t } = useTranslation('leave');
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const creation = useCreateLeave();

  return useApiForm<LeaveFormValues>({
    area: 'leave',
    initialValues: { employeeId, kind: 'vacation', startDate: '', endDate: '', note: '' },
    validationSchema: leaveSchema,
    async onSubmit(values) {
      const { status } = await creation.mutateAsync({
        ...values,
        note: values.note.trim() || null,
      });
      haptics.tick();
      showToast({ message: t(status === 'approved' ? 'record.done' : 'request.done') });
      navigation.goBack();
    },
  });
}
