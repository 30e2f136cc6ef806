import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon, Text } from '@/components/ui';
import { COMPACT_FONT_SCALE, fillClassNames } from '@/constants/theme';
import { SWIPE_STATUSES, type Task, type TaskStatus } from '@/utils/tasks';

import { STATUS_APPEARANCES } from './statusAppearances';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 80;

type PreviewProps = { status: TaskStatus; direction: 1 | -1; offset: SharedValue<number> };

/** The status that releasing the row would set, shown behind it. */
function StatusPreview({ status, direction, offset }: PreviewProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { icon, tone } = STATUS_APPEARANCES[status];
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(Math.max((offset.get() * direction) / COMMIT_DISTANCE, 0), 1),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <View
        className={`flex-1 justify-center px-4 ${direction === 1 ? 'items-start' : 'items-end'} ${fillClassNames[tone]}`}
      >
        <View className="min-w-12 items-center">
          <Icon icon={icon} color={tone} />
          <Text variant="badge" color={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t(`status.${status}`)}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

type Props = {
  task: Task;
  enabled: boolean;
  onChangeStatus(status: TaskStatus): void;
  /** Called at the end of every swipe, committed or not. */
  onSwipeEnd(): void;
  children: ReactNode;
};

/** Commits on release and never stays open, so a recycled row has no state to reset. */
export function StatusSwipe({
  task,
  enabled,
  onChangeStatus,
  onSwipeEnd,
  children,
}: Props): ReactElement {
  const { right, left } = SWIPE_STATUSES[task.status];
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipeGesture = Gesture.Pan()
    .withTestId(`task-swipe-${task.id}`)
    .enabled(enabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isReleased) => {
      const isCommitted = isReleased && Math.abs(translationX) >= COMMIT_DISTANCE;
      offset.set(isCommitted ? 0 : withTiming(0));
      scheduleOnRN(onSwipeEnd);
      if (isCommitted) scheduleOnRN(onChangeStatus, translationX > 0 ? right : left);
    });

  return (
    <View className="-mx-4 overflow-hidden">
      <StatusPreview status={right} direction={1} offset={offset} />
      <StatusPreview status={left} direction={-1} offset={offset} />
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={slideStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
