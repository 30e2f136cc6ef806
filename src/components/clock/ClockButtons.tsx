import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow, type ButtonProps } from '@/components/ui';
import type { ClockActions } from '@/hooks/clock/useClockActions';
import type { Schema } from '@/lib/api';
import type { QueuedShift, ShiftProject } from '@/types/sync';

import { EVENT_ICONS } from './eventIcons';

type EventButtonProps = Omit<ButtonProps, 'label' | 'icon'> & { type: Schema<'ClockEventType'> };

function EventButton({ type, ...buttonProps }: EventButtonProps): ReactElement {
  const { t } = useTranslation('clock');
  return <Button label={t(`actions.${type}`)} icon={EVENT_ICONS[type]} {...buttonProps} />;
}

type Props = {
  actions: ClockActions;
  openShift: QueuedShift | undefined;
  /** The project of the next clock-in. */
  project: ShiftProject | undefined;
};

/** Offers only the events that may come next: there is no clock-out during a break. */
export function ClockButtons({ actions, openShift, project }: Props): ReactElement {
  return (
    <View style={{ pointerEvents: actions.ignoresTaps ? 'none' : 'auto' }}>
      {!openShift && (
        <EventButton
          type="in"
          disabled={!project}
          onPress={() => project && actions.clockIn(project)}
        />
      )}
      {openShift?.breakStartedAt && (
        <EventButton type="break_end" onPress={() => actions.toggleBreak(openShift)} />
      )}
      {openShift && !openShift.breakStartedAt && (
        <ButtonRow>
          <EventButton
            type="break_start"
            variant="outline"
            onPress={() => actions.toggleBreak(openShift)}
          />
          <EventButton type="out" onPress={() => actions.clockOut(openShift)} />
        </ButtonRow>
      )}
    </View>
  );
}
