import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, type IconSource, type TextColor } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { sumHours } from '@/utils/timesheet/hours';

export const CELL_TEXT_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

const STYLES = {
  project: { fill: 'bg-raised', color: 'foreground' },
  total: { fill: 'bg-brand-fill', color: 'brand' },
  clocked: { fill: '', color: 'muted' },
  warning: { fill: 'bg-warning-fill', color: 'warning' },
} satisfies Record<string, { fill: string; color: TextColor }>;

type Variant = keyof typeof STYLES;

export type WeekCell = {
  date: string;
  hours: number;
  hasWarning?: boolean;
  /** Replaces the dash of a cell without hours. */
  emptyIcon?: IconSource;
};

function Cell({ cell, variant }: { cell: WeekCell; variant: Variant }): ReactElement {
  const { formatNumber } = useFormat();
  const { hours, hasWarning, emptyIcon } = cell;
  const { fill, color } = STYLES[hasWarning ? 'warning' : variant];
  const isEmpty = hours === 0;
  return (
    <View
      className={`mx-0.5 min-h-8 flex-1 items-center justify-center rounded-[10px] ${isEmpty ? '' : fill}`}
    >
      {isEmpty && emptyIcon ? (
        <Icon icon={emptyIcon} size={16} color="muted" />
      ) : (
        <Text variant="cell" color={isEmpty ? 'muted' : color} {...CELL_TEXT_PROPS}>
          {isEmpty ? '–' : formatNumber(hours)}
        </Text>
      )}
    </View>
  );
}

type Props = {
  variant: Exclude<Variant, 'warning'>;
  title: string;
  code?: string;
  badge?: ReactNode;
  cells: WeekCell[];
};

/** A title with its weekly total, above the hours of each day. */
export function WeekTableRow({ variant, title, code, badge, cells }: Props): ReactElement {
  const { formatHours } = useFormat();
  const { color } = STYLES[variant];
  return (
    <View className="gap-1 pb-2">
      <View className="mx-0.5 flex-row items-center gap-2 border-t border-border px-0.5 pt-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text variant="smallLabel" color={color} className="max-w-full">
            {title}
          </Text>
          {code ? <Text variant="caption">{code}</Text> : null}
          {badge}
        </View>
        <Text variant="cardTitle" color={color}>
          {formatHours(sumHours(cells))}
        </Text>
      </View>
      {/* The labels of the day buttons contain these cells. */}
      <View aria-hidden className="flex-row">
        {cells.map((cell) => (
          <Cell key={cell.date} cell={cell} variant={variant} />
        ))}
      </View>
    </View>
  );
}
