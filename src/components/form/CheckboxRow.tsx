import type { ReactNode } from 'react';

import { CheckMark } from '../CheckMark';
import { ListRow } from '../ListRow';

interface CheckboxRowProps {
  readonly label: string;
  readonly hint?: string;
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ label, hint, isChecked, onChange }: CheckboxRowProps): ReactNode {
  return (
    <ListRow
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      title={label}
      subtitle={hint}
      trailing={<CheckMark isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}
