import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/components/common';
import {
  ActionSheet,
  Button,
  Footer,
  showToast,
  useConfirm,
  type SheetAction,
} from '@/components/ui';
import { useVoidTimesheet } from '@/hooks/billing/useTimesheets';
import { canInvoice, canSend, type ClientTimesheet } from '@/utils/billing';

import { ExportSheet } from './ExportSheet';
import { InvoiceSheet } from './InvoiceSheet';
import { SendSheet } from './SendSheet';
import { statusAppearances } from './timesheetAppearance';

export type SheetName = 'menu' | 'export' | 'send' | 'invoice';

type Props = {
  timesheet: ClientTimesheet;
  openSheet: SheetName | null;
  onOpenSheet(name: SheetName | null): void;
};

/** The footer with the timesheet's next step, and the sheets that it and the header's menu open. */
export function TimesheetActions({ timesheet, openSheet, onOpenSheet }: Props): ReactElement {
  const { t } = useTranslation('billing');
  const confirm = useConfirm();
  const voiding = useVoidTimesheet(timesheet.id);
  const { status, number } = timesheet;
  const closeSheet = (): void => onOpenSheet(null);

  async function voidTimesheet(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('void.question', { number }),
      message: status === 'invoiced' ? t('void.invoicedMessage') : t('void.message'),
      confirmLabel: t('void.confirm'),
      icon: statusAppearances.void.icon,
      tone: 'danger',
    });
    if (!isConfirmed) return;
    await voiding.mutateAsync();
    showToast({ message: t('void.done', { number }), tone: 'success' });
  }

  const steps: SheetAction[] = [];
  if (canSend(status)) {
    const label = status === 'draft' ? t('send.action') : t('send.again');
    steps.push({ label, icon: statusAppearances.sent.icon, onPress: () => onOpenSheet('send') });
  }
  if (canInvoice(status)) {
    steps.push({
      label: t('invoice.action'),
      icon: statusAppearances.invoiced.icon,
      onPress: () => onOpenSheet('invoice'),
    });
  }
  const voidAction = {
    label: t('void.action'),
    icon: statusAppearances.void.icon,
    destructive: true,
    disabled: voiding.isPending,
    onPress: () => void voidTimesheet().catch(showErrorToast),
  };
  const [nextStep] = steps;

  return (
    <>
      <Footer>
        <Button
          variant={nextStep ? 'outline' : 'primary'}
          label={t('export.action')}
          onPress={() => onOpenSheet('export')}
        />
        {nextStep && <Button label={nextStep.label} onPress={nextStep.onPress} />}
      </Footer>
      <ActionSheet
        visible={openSheet === 'menu'}
        title={number}
        actions={[...steps, voidAction]}
        onClose={closeSheet}
      />
      <ExportSheet timesheet={timesheet} visible={openSheet === 'export'} onClose={closeSheet} />
      <SendSheet timesheet={timesheet} visible={openSheet === 'send'} onClose={closeSheet} />
      <InvoiceSheet timesheet={timesheet} visible={openSheet === 'invoice'} onClose={closeSheet} />
    </>
  );
}
