import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout/Flex';
import type { PressHandler } from '../../components/Touchable';

interface ImportFooterProps {
  readonly label: string;
  readonly summary: string | null;
  readonly isReading: boolean;
  readonly onSave: PressHandler;
}

export function ImportFooter({ label, summary, isReading, onSave }: ImportFooterProps): ReactNode {
  return (
    <Column gap="sm" shouldFill>
      {summary && (
        <AppText aria-live="polite" variant="chip" tone="muted" isCentered>
          {summary}
        </AppText>
      )}
      <Button label={label} isDisabled={isReading || summary === null} onPress={onSave} />
    </Column>
  );
}
