import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, SectionTitle } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Bobbin } from '../../components/color/Bobbin';
import { NearestOwnedList } from '../../components/color/NearestOwnedList';
import { EmptyState } from '../../components/EmptyState';
import { ChipGroup } from '../../components/form/ChoiceChips';
import { ListHeader } from '../../components/layout/VirtualList';
import { ListRow } from '../../components/ListRow';
import type { ThreadIdentity } from '../../domain/records';
import type { ReferenceColor } from '../../domain/reference/referenceColors';
import { suggestReferenceColors } from '../../domain/stock/suggestions';
import { formatThreadLabel } from '../../domain/threadKey';
import { useAddThread } from '../../hooks/useAddThread';
import { useViewState } from '../../hooks/useStoreState';

const NEAREST_COUNT = 3;

export function MissingThreadCard({
  reference,
}: {
  readonly reference: ReferenceColor;
}): ReactNode {
  const addThread = useAddThread();
  const { brand, code, hex, name } = reference;
  return (
    <ListHeader>
      <Card>
        <ListRow
          title={`${formatThreadLabel(reference)} is not in stock`}
          subtitle={name}
          leading={<Bobbin hex={hex} />}
          trailing={
            <Button label="Add" icon="add" isCompact onPress={() => addThread({ brand, code })} />
          }
        >
          <AppText variant="label" tone="muted">
            Approximate color
          </AppText>
        </ListRow>
        <SectionTitle title="Closest that you own" icon="color-filter-outline" />
        <NearestOwnedList targetHex={hex} limit={NEAREST_COUNT} />
      </Card>
    </ListHeader>
  );
}

export function NoSearchResults({
  identity: { brand, code },
}: {
  readonly identity: ThreadIdentity;
}): ReactNode {
  const addThread = useAddThread();
  const [, setQuery] = useViewState('stockQuery');
  const suggestions = suggestReferenceColors(brand, code);
  if (code.startsWith('#')) {
    return (
      <EmptyState
        icon="color-palette-outline"
        title="Find by color"
        hint="Type three or six hex digits, like #AA3355."
      />
    );
  }
  return (
    <EmptyState icon="search-outline" title="Not in stock" hint={`No thread matches “${code}”.`}>
      <Button label="Add it" icon="add" onPress={() => addThread({ brand, code })} />
      {suggestions.length > 0 && (
        <ChipGroup label="Or look up">
          {suggestions.map((color) => (
            <Chip
              key={color.key}
              label={`${formatThreadLabel(color)} ${color.name}`}
              hex={color.hex}
              onPress={() => setQuery(formatThreadLabel(color))}
            />
          ))}
        </ChipGroup>
      )}
    </EmptyState>
  );
}
