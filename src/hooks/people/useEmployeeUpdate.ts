import UserBlock01Icon from '@hugeicons/core-free-icons/UserBlock01Icon';
import { useTranslation } from 'react-i18next';

import { showToast, useConfirm, type ConfirmOptions } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { api, type Schema } from '@/lib/api';
import { useAppNavigation } from '@/navigation/hooks';

import { fetchDeactivationPreview, invalidateEmployees, type Employee } from './useEmployees';
import { useUnfinishedWorkWarning } from './useUnfinishedWorkWarning';

type Patch = Schema<'EmployeePatch'>;

/**
 * Returns a function that saves a change to an employee, after confirming each part of it that
 * takes access away. It calls `onSaved` unless the user declined or has left the Admin screens.
 */
export function useEmployeeUpdate(
  onSaved: () => void,
): (employee: Employee, patch: Patch) => Promise<void> {
  const { t } = useTranslation('people');
  const formatWarning = useUnfinishedWorkWarning();
  const me = useMe();
  const confirm = useConfirm();
  const navigation = useAppNavigation();

  async function loadDeactivationQuestion({ id, fullName }: Employee): Promise<ConfirmOptions> {
    const preview = await fetchDeactivationPreview(id);
    const { approveeCount } = preview;
    const paragraphs = [
      formatWarning(preview),
      t('deactivate.effects'),
      approveeCount > 0 && t('deactivate.approvees', { count: approveeCount }),
    ];
    return {
      title: t('deactivate.title', { name: fullName }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('deactivate.confirm'),
      tone: 'danger',
      icon: UserBlock01Icon,
    };
  }

  return async (employee, patch) => {
    const isSteppingDown = employee.id === me.id && patch.roles?.includes('hr') === false;
    const questions: ConfirmOptions[] = [];
    if (patch.active === false) {
      questions.push(await loadDeactivationQuestion(employee));
    } else if (patch.email && employee.active) {
      questions.push({
        title: t('changeEmail.title'),
        message: t('changeEmail.message', { name: employee.fullName, email: patch.email }),
        confirmLabel: t('changeEmail.confirm'),
        tone: 'warning',
      });
    }
    if (isSteppingDown) {
      questions.push({
        title: t('stepDown.title'),
        message: t('stepDown.message'),
        confirmLabel: t('stepDown.confirm'),
        tone: 'danger',
      });
    }
    for (const question of questions) {
      if (!(await confirm(question))) return;
    }

    const saved = await api.patch('/employees/{id}', { path: { id: employee.id }, body: patch });
    const activeOutcome = patch.active ? 'reactivated' : 'deactivated';
    const outcome = patch.active === undefined ? 'saved' : activeOutcome;
    showToast({ message: t(`editor.${outcome}`, { name: saved.fullName }) });
    if (isSteppingDown) navigation.popToTop();
    else onSaved();
    invalidateEmployees();
  };
}
