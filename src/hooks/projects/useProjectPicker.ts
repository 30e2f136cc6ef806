import { useTranslation } from 'react-i18next';

import type { PickerSource } from '@/components/ui';
import { usePickerSource } from '@/hooks/usePickerSource';

import { useProjects } from './useProjects';

/** Feeds a picker with the projects of one client, or of all. It names any status but active. */
export function useProjectPicker(clientCompanyId?: string): PickerSource {
  const { t } = useTranslation('projects');
  return usePickerSource(
    function useMatchingProjects(search) {
      return useProjects({ search, clientCompanyId });
    },
    ({ id, name, code, status }) => ({
      value: id,
      label: name,
      description: status === 'active' ? code : `${code} · ${t(`status.${status}`)}`,
    }),
  );
}
