import Csv01Icon from '@hugeicons/core-free-icons/Csv01Icon';
import Share08Icon from '@hugeicons/core-free-icons/Share08Icon';
import Xls01Icon from '@hugeicons/core-free-icons/Xls01Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { ActionSheet, Button, Footer } from '@/components/ui';
import { useServices } from '@/context/services';
import { usePayrollExport, type PayrollFormat } from '@/hooks/payroll/usePayrollSummary';
import type { Period } from '@/utils/billing';

const FORMATS = [
  { format: 'xlsx', icon: Xls01Icon },
  { format: 'csv', icon: Csv01Icon },
] as const;

export function PayrollExport({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation('payroll');
  const { files } = useServices();
  const download = usePayrollExport(period);
  const [isOpen, setIsOpen] = useState(false);

  function shareSummary(format: PayrollFormat): void {
    download.mutate(format, {
      onSuccess: (file) => void files.share(file).catch(showErrorToast),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <Footer>
        <Button
          label={t('export.action')}
          icon={Share08Icon}
          loading={download.isPending}
          onPress={() => setIsOpen(true)}
        />
      </Footer>
      <ActionSheet
        visible={isOpen}
        title={t('export.title')}
        onClose={() => setIsOpen(false)}
        actions={FORMATS.map(({ format, icon }) => ({
          icon,
          label: t(`export.${format}.label`),
          description: t(`export.${format}.description`),
          onPress: () => shareSummary(format),
        }))}
      />
    </>
  );
}
