import type { FormikContextType } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { showToast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useToday } from '@/hooks/useToday';
import { emailAddress, optionalText, requiredChoice, requiredText } from '@/lib/validation';
import { useAppNavigation } from '@/navigation/hooks';
import {
  getEmployeeValues,
  toEmployeeInput,
  toEmployeePatch,
  type EmployeeValues,
} from '@/utils/employeeForm';

import { useCreateEmployee, type Employee } from './useEmployees';
import { useEmployeeUpdate } from './useEmployeeUpdate';

const MAX_PHONE_LENGTH = 50;

const validationSchema = object({
  fullName: requiredText(),
  employeeNo: requiredText(),
  email: emailAddress(),
  phone: optionalText({ max: MAX_PHONE_LENGTH }),
  hireDate: requiredChoice(),
});

/** The editor's form. Without `employee` it adds one, which sends their invite. */
export function useEmployeeForm(employee?: Employee): FormikContextType<EmployeeValues> {
  const { t } = useTranslation('people');
  const navigation = useAppNavigation();
  const today = useToday();
  const createEmployee = useCreateEmployee();
  const updateEmployee = useEmployeeUpdate(() => navigation.goBack());
  // A refetch must not move the values against which the patch is computed.
  const [initialValues] = useState(() => getEmployeeValues(employee, today));

  return useApiForm({
    area: 'people',
    initialValues,
    validationSchema,
    async onSubmit(values) {
      if (employee) return updateEmployee(employee, toEmployeePatch(initialValues, values));
      const { active, email, fullName } = await createEmployee(toEmployeeInput(values));
      showToast({
        message: active ? t('invite.sentTo', { email }) : t('editor.saved', { name: fullName }),
      });
      navigation.goBack();
    },
  });
}
