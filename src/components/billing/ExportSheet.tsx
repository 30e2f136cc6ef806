import Csv01Icon from '@hugeicons/core-free-icons/Csv01Icon';
import Pdf01Icon from '@hugeicons/core-free-icons/Pdf01Icon';
import Share08Icon from '@hugeicons/core-free-icons/Share08Icon';
import Xls01Icon from '@hugeicons/core-free-icons/Xls01Icon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import { Button, RadioRow, RowGroup, Sheet, Switch } from '@/components/ui';
import { useServices } from '@/context/services';
import { useTimesheetExport, type ExportOptions } from '@/hooks/billing/useTimesheetExport';
import { hasAmounts } from '@/utils/billing';

import type { TimesheetSheetProps } from './sheetProps';

const FORMATS = [
  { format: 'pdf', icon: Pdf01Icon, tone: 'danger' },
  { format: 'xlsx', icon: Xls01Icon, tone: 'success' },
  { format: 'csv', icon: Csv01Icon, tone: 'info' },
] as const;

export function ExportSheet({ timesheet, visible, onClose }: TimesheetSheetProps): ReactElement {
  const { t } = useTranslation('billing');
  const { files } = useServices();
  const download = useTimesheetExport(timesheet);
  const [options, setOptions] = useState<ExportOptions>({ format: 'pdf', includeAmounts: true });

  // iOS presents the share sheet only after this sheet is dismissed.
  function shareDownloadedFile(): void {
    if (download.data) files.share(download.data).catch(showErrorToast);
    download.reset();
  }

  return (
    <Sheet
      visible={visible}
      title={t('export.action')}
      onClose={onClose}
      onClosed={shareDownloadedFile}
      footer={
        <Button
          label={t('export.share')}
          icon={Share08Icon}
          loading={download.isPending}
          onPress={() => download.mutate(options, { onSuccess: onClose, onError: showErrorToast })}
        />
      }
    >
      <RowGroup>
        {FORMATS.map(({ format, icon, tone }) => (
          <RadioRow
            key={format}
            icon={icon}
            tone={tone}
            label={t(`export.${format}.label`)}
            description={t(`export.${format}.description`)}
            selected={format === options.format}
            disabled={download.isPending}
            onPress={() => setOptions({ ...options, format })}
          />
        ))}
      </RowGroup>
      {hasAmounts(timesheet) && (
        <Switch
          label={t('includeAmounts')}
          value={options.includeAmounts}
          disabled={download.isPending}
          onValueChange={(includeAmounts) => setOptions({ ...options, includeAmounts })}
        />
      )}
    </Sheet>
  );
}
