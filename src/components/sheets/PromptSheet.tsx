import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { Button, type ButtonVariant } from '../Button';
import { Column } from '../layout/Flex';
import { ScrollBody } from '../layout/ScrollBody';
import { Sheet } from './Sheet';

interface PromptOption<Value> {
  readonly label: string;
  readonly value: Value;
  readonly variant?: ButtonVariant;
  /** Says what choosing the option will do. */
  readonly detail?: string;
}

export interface Prompt<Value> {
  readonly title: string;
  readonly message: string;
  readonly options: readonly PromptOption<Value>[];
  readonly dismissLabel?: string;
}

interface PromptSheetProps {
  readonly prompt: Prompt<unknown>;
  readonly onClose: (optionIndex: number | null) => void;
}

export function PromptSheet({ prompt, onClose }: PromptSheetProps): ReactNode {
  return (
    <Sheet title={prompt.title} onClose={() => onClose(null)}>
      <ScrollBody>
        <AppText>{prompt.message}</AppText>
        {prompt.options.map(({ label, variant, detail }, index) => (
          <Column key={label} gap="xs">
            <Button label={label} variant={variant} hint={detail} onPress={() => onClose(index)} />
            {detail && (
              <AppText variant="caption" tone="muted" isCentered>
                {detail}
              </AppText>
            )}
          </Column>
        ))}
        <Button
          label={prompt.dismissLabel ?? 'Cancel'}
          variant="soft"
          onPress={() => onClose(null)}
        />
      </ScrollBody>
    </Sheet>
  );
}
