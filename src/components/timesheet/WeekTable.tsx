import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { Card, Text, type TextColor } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { EntryValues } from '@/types/sync';
import { listWeekDates } from '@/utils/calendarDate';
import { selectByDate } from '@/utils/timesheet/entryRules';
import { sumHours } from '@/utils/timesheet/hours';
import { groupByProject } from '@/utils/timesheet/weeks';

const MAX_FONT_SCALE = 1.3;
/** Approximate width of one character of the `cell` variant, in points. */
const CHARACTER_WIDTH = 7.5;
const MIN_COLUMN_CHARACTERS = 3;

type ColumnProps = {
  headings: string[];
  /** One text per project, then the total. An empty text is drawn as a dash. */
  texts: string[];
  cellClassName: string;
};

function Column({ headings, texts, cellClassName }: ColumnProps): ReactElement {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

  function getColor(text: string, index: number): TextColor {
    if (!text) return 'muted';
    return index === texts.length - 1 ? 'brand' : 'foreground';
  }

  return (
    <>
      <View className={`h-12 justify-center ${cellClassName}`}>
        {headings.map((heading) => (
          <Text key={heading} variant="caption" {...textProps}>
            {heading}
          </Text>
        ))}
      </View>
      {texts.map((text, index) => (
        <View key={index} className={`h-11 justify-center border-t border-border ${cellClassName}`}>
          <Text variant="cell" color={getColor(text, index)} className="max-w-full" {...textProps}>
            {text || '–'}
          </Text>
        </View>
      ))}
    </>
  );
}

type Props = { weekStart: string; entries: EntryValues[]; onSelectDate(date: string): void };

/** Hours by project and day. A day's column is one button, and the hours scroll if they must. */
export function WeekTable({ weekStart, entries, onSelectDate }: Props): ReactElement {
  const { t } = useTranslation('timesheet');
  const { formatDate, formatHours, formatNumber } = useFormat();
  const { fontScale } = useWindowDimensions();
  const rows = [...groupByProject(entries), { projectCode: t('week.total'), entries }];

  function buildColumn(date?: string): { texts: string[]; summary: string } {
    const cells = rows.map((row) => ({
      name: row.projectCode,
      hours: sumHours(date ? selectByDate(row.entries, date) : row.entries),
    }));
    const spokenCells = cells.filter(({ hours }, index) => hours > 0 || index === cells.length - 1);
    return {
      texts: cells.map(({ hours }) => (hours > 0 ? formatNumber(hours) : '')),
      summary: spokenCells.map(({ name, hours }) => `${name} ${formatHours(hours)}`).join(', '),
    };
  }

  const dayColumns = listWeekDates(weekStart).map((date) => ({ date, ...buildColumn(date) }));
  const totalColumn = buildColumn();

  function getMinWidth(texts: string[]): number {
    const characterCount = Math.max(MIN_COLUMN_CHARACTERS, ...texts.map((text) => text.length));
    return characterCount * CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  }

  return (
    <Card className="flex-row py-1">
      <View aria-hidden className="min-w-12 max-w-[26%]">
        <Column
          headings={[]}
          texts={rows.map((row) => row.projectCode)}
          cellClassName="items-start pr-1"
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        className="flex-1"
        contentContainerClassName="grow"
      >
        {dayColumns.map(({ date, texts, summary }) => (
          <Pressable
            key={date}
            role="button"
            aria-label={`${formatDate(date, 'full')}: ${summary}`}
            onPress={() => onSelectDate(date)}
            className="flex-1 active:opacity-50"
            style={{ minWidth: getMinWidth(texts) }}
          >
            <Column
              headings={[formatDate(date, 'narrowWeekday'), formatDate(date, 'day')]}
              texts={texts}
              cellClassName="items-center"
            />
          </Pressable>
        ))}
        <View accessible role="group" aria-label={totalColumn.summary} className="min-w-9">
          <Column
            headings={[t('week.total')]}
            texts={totalColumn.texts}
            cellClassName="items-end pl-1.5"
          />
        </View>
      </ScrollView>
    </Card>
  );
}
