import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ColorField } from '../../components/form/ColorField';
import { Row } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ThreadPickerSheet } from '../../components/sheets/ThreadPickerSheet';
import { parseHex } from '../../domain/color/hex';
import { formatThreadLabel } from '../../domain/threadKey';
import { useRecords, useTierStatus, useViewState } from '../../hooks/useStoreState';
import { MatchResults } from './MatchResults';
import { usePhotoPicker } from './usePhotoPicker';

const INCOMPLETE_HEX_PATTERN = /^\s*#?[0-9a-f]{0,5}$/i;

export function MatchScreen(): ReactNode {
  const records = useRecords();
  const isPro = useTierStatus() === 'pro';
  const [target, setTarget] = useViewState('matchTarget');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const choosePhoto = usePhotoPicker();

  const targetThread = records.threads.get(target.threadId ?? '');
  const hexText = targetThread?.hex ?? target.hexText;
  const parsedHex = parseHex(hexText);
  const typingHint = parsedHex.ok ? undefined : 'Three or six digits, like #AA3355';

  return (
    <Screen title="Match">
      <ScrollBody>
        <Card>
          <ColorField
            label="Target hex"
            value={hexText}
            hint={targetThread ? `The color of ${formatThreadLabel(targetThread)}` : typingHint}
            error={
              parsedHex.ok || INCOMPLETE_HEX_PATTERN.test(hexText) ? undefined : parsedHex.message
            }
            onChangeText={(text) => setTarget({ hexText: text, threadId: null })}
          />
          <Row shouldWrap>
            {records.threads.size > 0 && (
              <Button
                label="Choose thread"
                icon="search"
                variant="soft"
                isCompact
                shouldGrow
                onPress={() => setIsPickerOpen(true)}
              />
            )}
            <Button
              label="Choose photo"
              icon={isPro ? 'image-outline' : 'lock-closed'}
              variant="soft"
              isCompact
              shouldGrow
              onPress={choosePhoto}
            />
          </Row>
        </Card>
        {parsedHex.ok ? (
          <MatchResults targetHex={parsedHex.value} excludedThreadId={targetThread?.id} />
        ) : (
          <EmptyState
            icon="color-filter-outline"
            title="Find your closest color"
            hint="Start from a hex, one of your threads or a spot in a photo."
          />
        )}
      </ScrollBody>
      {isPickerOpen && (
        <ThreadPickerSheet
          onPick={(thread) => setTarget({ hexText: thread.hex, threadId: thread.id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
