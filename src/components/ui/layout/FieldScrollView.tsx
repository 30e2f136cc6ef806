import { createContext, useMemo, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, View, type ScrollViewProps } from 'react-native';

import { GAP } from '@/constants/theme';

type FieldScroller = {
  /** Keeps `field` visible while the keyboard resizes the viewport. `null` releases it. */
  setFocusedField: (field: View | null) => void;
  /** Scrolls to the first field that reports an error for `submitCount`, and announces it. */
  reportInvalidField: (field: View | null, submitCount: number, announcement: string) => void;
};

export const FieldScrollContext = createContext<FieldScroller | null>(null);

/** A `ScrollView` that scrolls the focused or first invalid `Field` into view. */
export function FieldScrollView({
  children,
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const focusedField = useRef<View | null>(null);
  const handledSubmitCount = useRef(0);

  const scroller = useMemo<FieldScroller>(() => {
    function scrollToField(field: View | null): void {
      if (!field || !contentRef.current) return;
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const maximumOffset = top - GAP;
        const minimumOffset = top + height + GAP - viewport.current.height;
        const offset = Math.min(Math.max(viewport.current.offset, minimumOffset), maximumOffset);
        scrollRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false });
      });
    }
    return {
      setFocusedField(field) {
        focusedField.current = field;
        scrollToField(field);
      },
      reportInvalidField(field, submitCount, announcement) {
        if (handledSubmitCount.current === submitCount) return;
        handledSubmitCount.current = submitCount;
        scrollToField(field);
        AccessibilityInfo.announceForAccessibility(announcement);
      },
    };
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      contentContainerStyle={{ flexGrow: 1 }}
      onScroll={(event) => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={(event) => {
        viewport.current.height = event.nativeEvent.layout.height;
        scroller.setFocusedField(focusedField.current);
      }}
      {...scrollProps}
    >
      <View ref={contentRef} collapsable={false} style={[{ flexGrow: 1 }, contentContainerStyle]}>
        <FieldScrollContext value={scroller}>{children}</FieldScrollContext>
      </View>
    </ScrollView>
  );
}
