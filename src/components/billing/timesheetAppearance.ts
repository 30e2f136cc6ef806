import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import FileEditIcon from '@hugeicons/core-free-icons/FileEditIcon';
import Invoice01Icon from '@hugeicons/core-free-icons/Invoice01Icon';
import SentIcon from '@hugeicons/core-free-icons/SentIcon';
import SignatureIcon from '@hugeicons/core-free-icons/SignatureIcon';
import UnavailableIcon from '@hugeicons/core-free-icons/UnavailableIcon';

import type { IconSource } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { TimesheetStatus } from '@/utils/billing';

export const TIMESHEET_STATUSES: TimesheetStatus[] = [
  'draft',
  'sent',
  'signed',
  'disputed',
  'invoiced',
  'void',
];

export const statusAppearances: Record<TimesheetStatus, { tone: Tone; icon: IconSource }> = {
  draft: { tone: 'neutral', icon: FileEditIcon },
  sent: { tone: 'info', icon: SentIcon },
  signed: { tone: 'success', icon: SignatureIcon },
  disputed: { tone: 'warning', icon: Alert02Icon },
  invoiced: { tone: 'brand', icon: Invoice01Icon },
  void: { tone: 'danger', icon: UnavailableIcon },
};
