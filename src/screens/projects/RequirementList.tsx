import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { Column, Row } from '../../components/layout/Flex';
import { Toolbar } from '../../components/layout/Toolbar';
import { ListHeader, VirtualList } from '../../components/layout/VirtualList';
import { SubstituteSheet } from '../../components/sheets/SubstituteSheet';
import { listRequirementRows, type RequirementRow } from '../../domain/projects/queries';
import { findSubstitutes } from '../../domain/projects/substitutes';
import type { Project, Records } from '../../domain/records';
import { getAvailableSkeins, getUnreservedNeed } from '../../domain/stock/counts';
import { findThreadName } from '../../domain/stock/identity';
import { createTextMatcher } from '../../domain/stock/search';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { ProjectOverview } from './ProjectOverview';
import { QuantitySheet } from './QuantitySheet';
import { RequirementCard, type RequirementRequest } from './RequirementCard';

const MIN_ROWS_FOR_SEARCH = 5;

function filterRows(
  records: Records,
  rows: readonly RequirementRow[],
  query: string,
  isShortOnly: boolean,
): RequirementRow[] {
  const isTextMatch = createTextMatcher(query);
  return rows.filter(
    ({ requirement, shortfallSkeins }) =>
      (!isShortOnly || shortfallSkeins > 0) &&
      (query === '' || isTextMatch({ ...requirement, name: findThreadName(records, requirement) })),
  );
}

export function RequirementList({
  records,
  project,
}: {
  readonly records: Records;
  readonly project: Project;
}): ReactNode {
  const [query, setQuery] = useState('');
  const [isShortOnly, setIsShortOnly] = useState(false);
  const [request, setRequest] = useState<RequirementRequest | null>(null);
  const debouncedQuery = useDebouncedText(query);
  const rows = listRequirementRows(records, project);
  const isFiltered = debouncedQuery !== '' || isShortOnly;
  const closeSheet = (): void => setRequest(null);

  return (
    <>
      {(rows.length >= MIN_ROWS_FOR_SEARCH || isFiltered) && (
        <Toolbar>
          <Row>
            <Column shouldFill>
              <SearchField value={query} placeholder="Code or name" onChangeText={setQuery} />
            </Column>
            <Chip
              role="checkbox"
              label="Short only"
              isSelected={isShortOnly}
              onPress={() => setIsShortOnly(!isShortOnly)}
            />
          </Row>
        </Toolbar>
      )}
      <VirtualList
        data={filterRows(records, rows, debouncedQuery, isShortOnly)}
        scrollResetKey={`${isShortOnly} ${debouncedQuery}`}
        keyExtractor={(row) => row.requirement.id}
        ListHeaderComponent={
          <ListHeader>
            {!isFiltered && <ProjectOverview project={project} rows={rows} />}
          </ListHeader>
        }
        ListEmptyComponent={
          isFiltered ? (
            <AppText tone="muted" isCentered>
              {debouncedQuery === '' ? 'Nothing is short.' : 'No thread in this project matches.'}
            </AppText>
          ) : (
            <EmptyState
              icon="list-outline"
              title="No requirements yet"
              hint="Add the thread that this project needs, one at a time or from its pattern."
            />
          )
        }
        renderItem={({ item: { requirement, shortfallSkeins } }) => (
          <RequirementCard
            requirement={requirement}
            name={findThreadName(records, requirement)}
            shortfallSkeins={shortfallSkeins}
            canReserve={
              project.status !== 'finished' &&
              getUnreservedNeed(requirement) > 0 &&
              getAvailableSkeins(records, requirement.key) > 0
            }
            canSubstitute={
              shortfallSkeins > 0 &&
              findSubstitutes(records, [requirement], { limit: 1 }).length > 0
            }
            onRequest={setRequest}
          />
        )}
      />
      {request?.action === 'substitute' && (
        <SubstituteSheet requirements={[request.requirement]} onClose={closeSheet} />
      )}
      {request && request.action !== 'substitute' && (
        <QuantitySheet
          action={request.action}
          requirement={request.requirement}
          availableSkeins={getAvailableSkeins(records, request.requirement.key)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
