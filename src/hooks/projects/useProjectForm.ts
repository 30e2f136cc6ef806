import type { FormikContextType } from 'formik';
import { useState } from 'react';
import { object } from 'yup';

import { useApiForm } from '@/hooks/useApiForm';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { BodyOf } from '@/lib/api';
import { decimalText, endDate, optionalText, requiredChoice, requiredText } from '@/lib/validation';
import { pickChangedFields } from '@/utils/changedFields';
import { parseDecimal } from '@/utils/decimal';

import {
  useCreateProject,
  useUpdateProject,
  type Project,
  type ProjectStatus,
} from './useProjects';

type ProjectFormValues = {
  name: string;
  code: string;
  clientCompanyId: string;
  workLocationId: string;
  startDate: string;
  endDate: string;
  budgetHours: string;
  status: ProjectStatus;
  purchaseOrderNumber: string;
};

const schema = object({
  name: requiredText(),
  code: requiredText(),
  clientCompanyId: requiredChoice(),
  startDate: requiredChoice(),
  endDate: endDate(),
  budgetHours: decimalText({ min: 0.25, max: 10_000_000 }),
  purchaseOrderNumber: optionalText(),
});

function toBody(values: ProjectFormValues): BodyOf<'post', '/projects'> {
  return {
    ...values,
    workLocationId: values.workLocationId || null,
    endDate: values.endDate || null,
    budgetHours: parseDecimal(values.budgetHours),
    purchaseOrderNumber: values.purchaseOrderNumber.trim() || null,
  };
}

/** The form that edits `project`, or creates one when it is undefined. */
export function useProjectForm(
  project: Project | undefined,
  onSaved: (project: Project) => void,
): FormikContextType<ProjectFormValues> {
  const today = useToday();
  const { formatDecimalInput } = useFormat();
  const createProject = useCreateProject();
  const updateProject = useUpdateProject();
  const [initialValues] = useState<ProjectFormValues>({
    name: project?.name ?? '',
    code: project?.code ?? '',
    clientCompanyId: project?.clientCompanyId ?? '',
    workLocationId: project?.workLocationId ?? '',
    startDate: project?.startDate ?? today,
    endDate: project?.endDate ?? '',
    budgetHours: formatDecimalInput(project?.budgetHours ?? ''),
    status: project?.status ?? 'active',
    purchaseOrderNumber: project?.purchaseOrderNumber ?? '',
  });

  function saveProject(values: ProjectFormValues): Promise<Project> {
    if (!project) return createProject.mutateAsync(toBody(values));
    const body = pickChangedFields(toBody(initialValues), toBody(values));
    return updateProject.mutateAsync({ id: project.id, body });
  }

  return useApiForm({
    initialValues,
    validationSchema: schema,
    area: 'projects',
    onSubmit: async (values) => onSaved(await saveProject(values)),
  });
}
