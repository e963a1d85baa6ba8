import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ChipGroup, ChoiceChips } from '../../components/form/ChoiceChips';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Sheet } from '../../components/sheets/Sheet';
import {
  COLUMN_ROLE_LABELS,
  type ColumnRole,
  type TableColumn,
} from '../../formats/import/importSource';

const COLUMN_ROLES = Object.keys(COLUMN_ROLE_LABELS) as ColumnRole[];

interface ColumnRolesProps {
  readonly columns: readonly TableColumn[];
  readonly onChange: (roles: readonly ColumnRole[]) => void;
}

/** Shows the role of each column of a table, and lets the user change it. */
export function ColumnRoles({ columns, onChange }: ColumnRolesProps): ReactNode {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedColumn = editedIndex === null ? undefined : columns[editedIndex];

  /** Moves `role` to the edited column from any other that has it. */
  function assignRole(role: ColumnRole): void {
    onChange(
      columns.map((column, index) => {
        if (index === editedIndex) return role;
        return column.role === role ? 'ignore' : column.role;
      }),
    );
    setEditedIndex(null);
  }

  return (
    <ChipGroup label="Columns (tap to change)">
      {columns.map(({ title, role }, index) => (
        <Chip
          key={index}
          label={`${title}: ${COLUMN_ROLE_LABELS[role]}`}
          onPress={() => setEditedIndex(index)}
        />
      ))}
      {editedColumn && (
        <Sheet title={editedColumn.title} onClose={() => setEditedIndex(null)}>
          <ScrollBody>
            {editedColumn.sampleValue !== '' && (
              <AppText tone="muted">For example “{editedColumn.sampleValue}”</AppText>
            )}
            <ChoiceChips
              label="This column holds"
              options={COLUMN_ROLES}
              value={editedColumn.role}
              getOptionLabel={(role) => COLUMN_ROLE_LABELS[role]}
              onChange={assignRole}
            />
          </ScrollBody>
        </Sheet>
      )}
    </ChipGroup>
  );
}
