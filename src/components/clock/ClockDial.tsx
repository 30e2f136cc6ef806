import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text, TimerText } from '@/components/ui';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormat } from '@/hooks/useFormat';
import type { QueuedShift } from '@/types/sync';
import {
  countSeconds,
  findOpenShift,
  getClockStatus,
  sumWorkedSeconds,
} from '@/utils/clockSequence';
import { formatDuration } from '@/utils/duration';

import { ProgressRing } from './ProgressRing';

// Shorter than a second, so that timer drift never skips one.
const POLL_INTERVAL_MS = 250;
const RING_STEP_COUNT = 360;
// From here the text has one more digit, and shrinks to stay inside the ring.
const TWO_DIGIT_HOURS_SECONDS = 10 * 3600;
const STATUS_TONES = { off: 'neutral', working: 'success', onBreak: 'info' } as const;

type Props = { shifts: QueuedShift[]; targetHours: number; isToday: boolean };

/** The running timer of one work date. It is the only part of the screen that re-renders each second. */
export function ClockDial({ shifts, targetHours, isToday }: Props): ReactElement {
  const { t } = useTranslation('clock');
  const { formatHours } = useFormat();
  const openShift = findOpenShift(shifts);
  const status = getClockStatus(openShift);
  const intervalMs = useIsFocused() && openShift ? POLL_INTERVAL_MS : null;
  const now = useCurrentTime((time) => time - (time % 1000), intervalMs);

  const workedSeconds = sumWorkedSeconds(shifts, now);
  const time = formatDuration(workedSeconds);
  const progress = targetHours > 0 ? Math.min(workedSeconds / (targetHours * 3600), 1) : 0;

  function getCaption(): string {
    if (openShift?.breakStartedAt) {
      const breakSeconds = Math.max(0, countSeconds(openShift.breakStartedAt, now));
      return t('timer.break', { time: formatDuration(breakSeconds) });
    }
    if (targetHours === 0) return t('timer.noTarget');
    const hours = formatHours(targetHours);
    return t(isToday ? 'timer.ofTarget' : 'timer.ofShiftTarget', { hours });
  }

  return (
    <View className="self-center">
      <ProgressRing fraction={Math.ceil(progress * RING_STEP_COUNT) / RING_STEP_COUNT} />
      <View className="absolute inset-0 items-center justify-center px-7">
        <Badge tone={STATUS_TONES[status]} label={t(`status.${status}`)} />
        <View
          style={{ transform: [{ scale: workedSeconds < TWO_DIGIT_HOURS_SECONDS ? 1 : 0.86 }] }}
        >
          <TimerText
            value={time}
            label={t('timer.label', { time })}
            color={status === 'onBreak' ? 'muted' : 'foreground'}
          />
        </View>
        <Text variant="secondary" maxFontSizeMultiplier={1.2} className="text-center">
          {getCaption()}
        </Text>
      </View>
    </View>
  );
}
