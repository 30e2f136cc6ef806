import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox, Icon, ListRow, RowGroup } from '@/components/ui';
import { EXTRA_ROLES, type RoleValues } from '@/utils/employeeForm';

import { ROLE_APPEARANCES } from './roleAppearances';

/** Says what each role allows, and switches the form's `RoleValues`. */
export function RolesField(): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { values, setFieldValue } = useFormikContext<RoleValues>();
  return (
    <RowGroup>
      <ListRow
        title={t('common:roles.employee')}
        titleVariant="label"
        subtitle={t('roles.employee')}
        right={<Icon icon={Tick02Icon} color="muted" />}
        {...ROLE_APPEARANCES.employee}
      />
      {EXTRA_ROLES.map((role) => (
        <Checkbox
          key={role}
          label={t(`common:roles.${role}`)}
          description={t(`roles.${role}`)}
          value={values[role]}
          onValueChange={(value) => void setFieldValue(role, value)}
          {...ROLE_APPEARANCES[role]}
        />
      ))}
    </RowGroup>
  );
}
