import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import {
  COLOR_TILE_MARGIN,
  COLOR_TILE_MIN_WIDTH,
  ColorTile,
} from '../../components/color/ColorTile';
import { Chip, ChipScroller } from '../../components/Chip';
import { SearchField } from '../../components/form/SearchField';
import { Row } from '../../components/layout/Flex';
import { Toolbar } from '../../components/layout/Toolbar';
import { VirtualList } from '../../components/layout/VirtualList';
import { LiveText } from '../../components/LiveText';
import { Sheet } from '../../components/sheets/Sheet';
import { sortBy, toggleMembership } from '../../domain/collections';
import type { Records } from '../../domain/records';
import { listReferenceColors, type ReferenceColor } from '../../domain/reference/referenceColors';
import { resolveThread } from '../../domain/stock/identity';
import { getCodeSortKey } from '../../domain/stock/order';
import { createTextMatcher } from '../../domain/stock/search';
import { formatThreadLabel } from '../../domain/threadKey';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useDebouncedText } from '../../hooks/useDebouncedText';

interface ColorCardSheetProps {
  readonly records: Records;
  readonly selectedColors: readonly ReferenceColor[];
  readonly onChange: (colors: readonly ReferenceColor[]) => void;
  readonly onClose: () => void;
}

/** The reference colors as tiles to tick. Each tick applies at once, so closing loses nothing. */
export function ColorCardSheet({
  records,
  selectedColors,
  onChange,
  onClose,
}: ColorCardSheetProps): ReactNode {
  const [query, setQuery] = useState('');
  const [isCodeOrder, setIsCodeOrder] = useState(false);
  const debouncedQuery = useDebouncedText(query);
  const columnCount = useColumnCount(COLOR_TILE_MIN_WIDTH);
  const matchingColors = listReferenceColors().filter(createTextMatcher(debouncedQuery));
  const colors = isCodeOrder ? sortBy(matchingColors, getCodeSortKey) : matchingColors;

  return (
    <Sheet
      title="DMC color card"
      isFullHeight
      onClose={onClose}
      footer={
        <Row isSpaceBetween shouldWrap>
          <LiveText text={`${selectedColors.length} selected`} variant="strong" />
          <Button label="Done" icon="checkmark" onPress={onClose} />
        </Row>
      }
    >
      <Toolbar>
        <SearchField value={query} placeholder="Code or name" onChangeText={setQuery} />
        <ChipScroller>
          <Chip
            role="radio"
            label="By shade"
            isSelected={!isCodeOrder}
            onPress={() => setIsCodeOrder(false)}
          />
          <Chip
            role="radio"
            label="By code"
            isSelected={isCodeOrder}
            onPress={() => setIsCodeOrder(true)}
          />
          <Button
            label="Select all"
            variant="plain"
            isCompact
            onPress={() => onChange([...new Set([...selectedColors, ...colors])])}
          />
          {selectedColors.length > 0 && (
            <Button label="None" variant="plain" isCompact onPress={() => onChange([])} />
          )}
        </ChipScroller>
      </Toolbar>
      <VirtualList
        key={columnCount}
        data={colors}
        numColumns={columnCount}
        cellMargin={COLOR_TILE_MARGIN}
        scrollResetKey={`${isCodeOrder} ${debouncedQuery}`}
        keyExtractor={(color) => color.key}
        ListEmptyComponent={
          <AppText tone="muted" isCentered>
            No color matches. Try another code or name.
          </AppText>
        }
        renderItem={({ item: color }) => {
          const isOwned = Boolean(
            resolveThread(records, color.brand, color.code).thread?.ownedSkeins,
          );
          return (
            <ColorTile
              aria-label={`${formatThreadLabel(color)}, ${color.name}${isOwned ? ', in stock' : ''}`}
              hex={color.hex}
              code={color.code}
              caption={isOwned ? 'In stock' : undefined}
              isSelected={selectedColors.includes(color)}
              onPress={() => onChange(toggleMembership(selectedColors, color))}
            />
          );
        }}
      />
    </Sheet>
  );
}
