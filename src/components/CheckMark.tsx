import type { ReactNode } from 'react';

import { Icon } from './Icon';

/** The picture of a checkbox. The control around it carries the role and state. */
export function CheckMark({
  isChecked,
  size = 26,
}: {
  readonly isChecked: boolean;
  readonly size?: number;
}): ReactNode {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={size}
      tone={isChecked ? 'primary' : 'muted'}
    />
  );
}
