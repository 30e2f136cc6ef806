import { ShiftEditorScreen } from '@/screens/time/ShiftEditorScreen';
import { ShiftsScreen } from '@/screens/time/ShiftsScreen';

import type { AreaRoutes } from '../areaRoutes';

export type ClockParamList = {
  Shifts: { date?: string } | undefined;
  /** `date` is the shift's work date. Without `shiftId`, a shift is added. */
  ShiftEditor: { date: string; shiftId?: string };
};

export const clockRoutes: AreaRoutes<ClockParamList> = {
  Shifts: { component: ShiftsScreen, path: 'shifts' },
  ShiftEditor: { component: ShiftEditorScreen },
};
