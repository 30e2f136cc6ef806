import InformationCircleIcon from '@hugeicons/core-free-icons/InformationCircleIcon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, RowGroup, Sheet } from '@/components/ui';

const RULES = ['target', 'status', 'extraHours', 'leave'] as const;

/** A header button, and the sheet that defines the summary's figures. */
export function CountingRules(): ReactElement {
  const { t } = useTranslation('payroll');
  const [isOpen, setIsOpen] = useState(false);
  const title = t('rules.title');
  return (
    <>
      <IconButton icon={InformationCircleIcon} label={title} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {RULES.map((rule) => (
            <ListRow
              key={rule}
              title={t(`rules.${rule}.title`)}
              subtitle={t(`rules.${rule}.text`)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
