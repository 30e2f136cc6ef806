import type { ClientTimesheet } from '@/utils/billing';

export type TimesheetSheetProps = { timesheet: ClientTimesheet; visible: boolean; onClose(): void };
