import AlarmClockIcon from '@hugeicons/core-free-icons/AlarmClockIcon';
import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import BeachIcon from '@hugeicons/core-free-icons/BeachIcon';
import Calendar03Icon from '@hugeicons/core-free-icons/Calendar03Icon';
import CancelCircleIcon from '@hugeicons/core-free-icons/CancelCircleIcon';
import ChartHistogramIcon from '@hugeicons/core-free-icons/ChartHistogramIcon';
import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon';
import CheckmarkSquare02Icon from '@hugeicons/core-free-icons/CheckmarkSquare02Icon';
import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import Comment01Icon from '@hugeicons/core-free-icons/Comment01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import InboxIcon from '@hugeicons/core-free-icons/InboxIcon';
import Invoice01Icon from '@hugeicons/core-free-icons/Invoice01Icon';
import Notification01Icon from '@hugeicons/core-free-icons/Notification01Icon';
import SentIcon from '@hugeicons/core-free-icons/SentIcon';

import type { IconSource } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { NotificationKind } from '@/utils/notificationData';

/** The sections of the settings screen, in order. */
export const KIND_GROUPS = [
  'time',
  'schedule',
  'tasks',
  'approvals',
  'projects',
  'people',
] as const;

type KindAppearance = { icon: IconSource; tone: Tone; group?: (typeof KIND_GROUPS)[number] };

const APPEARANCES: Record<NotificationKind, KindAppearance> = {
  report_approved: { icon: CheckmarkCircle02Icon, tone: 'success', group: 'time' },
  report_rejected: { icon: CancelCircleIcon, tone: 'danger', group: 'time' },
  report_missing: { icon: Clock01Icon, tone: 'warning', group: 'time' },
  shift_overrun: { icon: AlarmClockIcon, tone: 'warning', group: 'time' },
  assignment_changed: { icon: Calendar03Icon, tone: 'info', group: 'schedule' },
  leave_approved: { icon: BeachIcon, tone: 'success', group: 'schedule' },
  leave_rejected: { icon: BeachIcon, tone: 'danger', group: 'schedule' },
  leave_cancelled: { icon: BeachIcon, tone: 'warning', group: 'schedule' },
  task_assigned: { icon: CheckmarkSquare02Icon, tone: 'brand', group: 'tasks' },
  task_commented: { icon: Comment01Icon, tone: 'info', group: 'tasks' },
  report_submitted: { icon: SentIcon, tone: 'brand', group: 'approvals' },
  reports_waiting: { icon: InboxIcon, tone: 'brand', group: 'approvals' },
  leave_requested: { icon: BeachIcon, tone: 'info', group: 'approvals' },
  budget_warning: { icon: ChartHistogramIcon, tone: 'warning', group: 'projects' },
  budget_exceeded: { icon: Alert02Icon, tone: 'danger', group: 'projects' },
  timesheet_signed: { icon: Invoice01Icon, tone: 'success', group: 'projects' },
  timesheet_disputed: { icon: Invoice01Icon, tone: 'danger', group: 'projects' },
  deletion_requested: { icon: Delete02Icon, tone: 'danger', group: 'people' },
};

/** A kind from a newer server gets a bell and no group. */
export function getKindAppearance(kind: NotificationKind): KindAppearance {
  return APPEARANCES[kind] ?? { icon: Notification01Icon, tone: 'neutral' };
}
