import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Schema } from '@/lib/api';
import { EXTRA_ROLES } from '@/utils/employeeForm';

import { ROLE_APPEARANCES } from './roleAppearances';

export function RoleBadges({ roles = [] }: { roles?: Schema<'Role'>[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {EXTRA_ROLES.filter((role) => roles.includes(role)).map((role) => (
        <Badge key={role} label={t(`roles.${role}`)} tone={ROLE_APPEARANCES[role].tone} />
      ))}
    </>
  );
}
