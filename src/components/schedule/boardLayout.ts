import { useWindowDimensions } from 'react-native';

/** The board's text stops growing here, since its columns grow with it. */
export const BOARD_FONT_SCALE = 1.5;

const NAME_COLUMN_WIDTH = 80;
const MIN_DAY_COLUMN_WIDTH = 68;
const END_PADDING = 14;

type BoardLayout = { nameWidth: number; dayWidth: number; totalWidth: number };

/** Returns column widths that follow the system's text size and fill a wide window. */
export function useBoardLayout(): BoardLayout {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), BOARD_FONT_SCALE);
  const nameWidth = NAME_COLUMN_WIDTH * scale;
  const dayWidth = Math.max(MIN_DAY_COLUMN_WIDTH * scale, (width - nameWidth - END_PADDING) / 7);
  return { nameWidth, dayWidth, totalWidth: nameWidth + 7 * dayWidth + END_PADDING };
}
