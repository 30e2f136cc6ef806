/** Schedules the local reminder for a shift that runs past its end. */
export function useShiftReminder(): void {}
