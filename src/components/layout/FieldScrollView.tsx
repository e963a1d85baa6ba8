import { createContext, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

import { SPACING } from '../../theme/metrics';

/** Scrolls `field` into view and keeps it there as the keyboard opens. Null stops that. */
type RevealField = (field: View | null) => void;

export const RevealFieldContext = createContext<RevealField | null>(null);

/** A scroll view that keeps the focused or invalid field, with its label and error, visible. */
export function FieldScrollView({
  ref,
  children,
  onLayout,
  onScroll,
  ...scrollProps
}: ScrollViewProps & { readonly ref?: Ref<ScrollView | null> }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const activeFieldRef = useRef<View | null>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current, []);

  const revealField: RevealField = (field) => {
    activeFieldRef.current = field;
    if (!field) return;
    scrollRef.current
      ?.getNativeScrollRef()
      ?.measureInWindow((_left, viewportTop, _width, viewportHeight) => {
        field.measureInWindow((_fieldLeft, fieldTop, _fieldWidth, fieldHeight) => {
          const spaceAbove = fieldTop - viewportTop - SPACING.sm;
          const overflowBelow =
            fieldTop + fieldHeight + SPACING.sm - (viewportTop + viewportHeight);
          const scrollDelta = Math.min(spaceAbove, Math.max(0, overflowBelow));
          if (scrollDelta !== 0)
            scrollRef.current?.scrollTo({ y: scrollOffsetRef.current + scrollDelta });
        });
      });
  };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...scrollProps}
      ref={scrollRef}
      onLayout={(event) => {
        onLayout?.(event);
        revealField(activeFieldRef.current);
      }}
      onScroll={(event) => {
        onScroll?.(event);
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
      }}
    >
      <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
    </ScrollView>
  );
}
