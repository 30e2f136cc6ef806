import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Briefcase01Icon from '@hugeicons/core-free-icons/Briefcase01Icon';
import { useCallback, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActionSheet, SheetAction } from '@/components/ui';
import { useSpanLabel } from '@/hooks/projects/useSpanLabel';
import { useFormat } from '@/hooks/useFormat';
import { useAppNavigation } from '@/navigation/hooks';
import { listAssignmentsOn, type BoardAssignment, type BoardRow } from '@/utils/scheduleBoard';

export type BoardActions = {
  onPressShift: (assignmentId: string) => void;
  /** `date` is absent for a press on the name. */
  onPressEmployee: (row: BoardRow, date?: string) => void;
};

type Selection = { row: BoardRow; date?: string };

type AssignmentActions = BoardActions & { sheetProps: ComponentProps<typeof ActionSheet> };

function listAssignments({ row, date }: Selection): BoardAssignment[] {
  return date ? listAssignmentsOn(row, date) : row.assignments;
}

/**
 * A shift opens its assignment, and an unassigned day a new one. A name or any other day opens a
 * sheet with both choices. A new assignment from a name starts on `defaultDate`.
 */
export function useAssignmentActions(defaultDate: string, projectId?: string): AssignmentActions {
  const { t } = useTranslation('schedule');
  const { formatDate, formatTimeRange } = useFormat();
  const getSpanLabel = useSpanLabel();
  const navigation = useAppNavigation();
  const [selection, setSelection] = useState<Selection>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openAssignment = useCallback(
    (assignmentId: string) => navigation.navigate('AssignmentEditor', { assignmentId }),
    [navigation],
  );
  const createAssignment = useCallback(
    ({ row, date = defaultDate }: Selection) =>
      navigation.navigate('AssignmentEditor', { employeeId: row.employeeId, date, projectId }),
    [navigation, defaultDate, projectId],
  );
  const selectEmployee = useCallback(
    (row: BoardRow, date?: string) => {
      if (date && listAssignmentsOn(row, date).length === 0) return createAssignment({ row, date });
      setSelection({ row, date });
      setIsSheetOpen(true);
    },
    [createAssignment],
  );

  function toSheetAction(assignment: BoardAssignment): SheetAction {
    const { id, projectName, startDate, lastShiftDate, startTime, endTime } = assignment;
    const dates = getSpanLabel({ startDate, endDate: lastShiftDate });
    return {
      label: projectName,
      description: `${assignment.projectCode} · ${formatTimeRange(startTime, endTime)}\n${dates}`,
      icon: Briefcase01Icon,
      onPress: () => openAssignment(id),
    };
  }

  function listSheetActions(current: Selection): SheetAction[] {
    const holidayName = current.row.days.find(({ date }) => date === current.date)?.holidayName;
    const addAction = {
      label: t('board.addAssignment'),
      description: [formatDate(current.date ?? defaultDate, 'full'), holidayName]
        .filter(Boolean)
        .join(' · '),
      icon: Add01Icon,
      onPress: () => createAssignment(current),
    };
    return [...listAssignments(current).map(toSheetAction), addAction];
  }

  return {
    onPressShift: openAssignment,
    onPressEmployee: selectEmployee,
    sheetProps: {
      visible: isSheetOpen,
      title: selection?.row.fullName ?? '',
      actions: selection ? listSheetActions(selection) : [],
      onClose: () => setIsSheetOpen(false),
    },
  };
}
