import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { SectionTitle, type SectionTitleProps } from '../Card';
import { FLOATING_BUTTON_CLEARANCE } from '../FloatingButton';
import { FieldScrollView } from './FieldScrollView';
import { Column } from './Flex';

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to its top whenever this changes. */
  readonly scrollResetKey?: string;
  readonly hasFloatingButton?: boolean;
  /** The horizontal margin of a grid's cells, which the gutters compensate for. */
  readonly cellMargin?: number;
}

const DRAW_DISTANCE = 200;
const NO_POSITION_ANCHORING = { disabled: true };

export function VirtualList<Item>({
  scrollResetKey,
  hasFloatingButton,
  cellMargin = 0,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      drawDistance={DRAW_DISTANCE}
      renderScrollComponent={FieldScrollView}
      maintainVisibleContentPosition={NO_POSITION_ANCHORING}
      ListHeaderComponentStyle={{ paddingHorizontal: cellMargin }}
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg - cellMargin,
        paddingBottom: hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.lg,
      }}
      {...listProps}
    />
  );
}

/** Stacks the cards above a list's rows. */
export function ListHeader({ children }: PropsWithChildren): ReactNode {
  return <Column style={styles.header}>{children}</Column>;
}

export function ListSectionTitle(props: SectionTitleProps): ReactNode {
  return (
    <Column style={styles.sectionTitle}>
      <SectionTitle {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md },
  sectionTitle: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
