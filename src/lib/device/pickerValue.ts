// The native pickers read and write a Date's fields in the phone's zone.
import type { DateTimePickerProps } from '@/types/services';
import { clampDate, createDate, toLocalNoon } from '@/utils/calendarDate';
import { padTwoDigits } from '@/utils/text';

type Mode = DateTimePickerProps['mode'];

export function toPickerDate(mode: Mode, value: string): Date {
  if (mode === 'date') return toLocalNoon(value);
  const [hours, minutes] = value.split(':').map(Number);
  // A day without a daylight saving transition, on which every time of day exists.
  return new Date(2024, 0, 15, hours, minutes);
}

export function fromPickerDate(mode: Mode, date: Date): string {
  if (mode === 'time') return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
  return createDate({ year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() });
}

type Bounds = Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>;

/** Drops inverted bounds, on which both pickers throw. The form's validation reports the conflict. */
function getValidBounds({ minimumDate, maximumDate }: Bounds): Bounds {
  const isInverted = minimumDate && maximumDate && minimumDate > maximumDate;
  return isInverted ? {} : { minimumDate, maximumDate };
}

export function getPickerRange(bounds: Bounds): { minimumDate?: Date; maximumDate?: Date } {
  const { minimumDate, maximumDate } = getValidBounds(bounds);
  return {
    minimumDate: minimumDate ? toLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
  };
}

/** Moves `value` into the picker's range, so that confirming without a change gives a valid date. */
export function clampPickerValue({ value, ...bounds }: DateTimePickerProps): string {
  const { minimumDate, maximumDate } = getValidBounds(bounds);
  return clampDate(value, minimumDate, maximumDate);
}
