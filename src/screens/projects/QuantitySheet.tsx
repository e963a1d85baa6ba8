import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Bobbin } from '../../components/color/Bobbin';
import { QuantityField } from '../../components/form/QuantityField';
import { Row } from '../../components/layout/Flex';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheets/Sheet';
import { consumeSkeins, releaseSkeins, reserveSkeins } from '../../domain/projects/reservations';
import { formatSkeins, parsePositiveSkeins } from '../../domain/quantity';
import type { Requirement } from '../../domain/records';
import { getUnreservedNeed } from '../../domain/stock/counts';
import { formatThreadLabel } from '../../domain/threadKey';
import { useDispatchCommand } from '../../hooks/useDispatchCommand';
import { useForm } from '../../hooks/useForm';

const QUANTITY_ACTIONS = {
  reserve: { label: 'Reserve', pastTense: 'Reserved', createCommand: reserveSkeins },
  release: { label: 'Release', pastTense: 'Released', createCommand: releaseSkeins },
  consume: { label: 'Mark consumed', pastTense: 'Consumed', createCommand: consumeSkeins },
};
export type QuantityAction = keyof typeof QUANTITY_ACTIONS;

const PRESET_SKEINS = [0.25, 0.5, 1];

interface QuantitySheetProps {
  readonly action: QuantityAction;
  readonly requirement: Requirement;
  readonly availableSkeins: number;
  readonly onClose: () => void;
}

/** Asks how many skeins an action applies to. It opens on the most that the action allows. */
export function QuantitySheet({
  action,
  requirement,
  availableSkeins,
  onClose,
}: QuantitySheetProps): ReactNode {
  const { label, pastTense, createCommand } = QUANTITY_ACTIONS[action];
  const need = getUnreservedNeed(requirement);
  const maxSkeins =
    action === 'reserve' ? Math.min(need, availableSkeins) : requirement.reservedSkeins;
  const form = useForm({ skeins: parsePositiveSkeins }, { skeins: String(maxSkeins) });
  const dispatchCommand = useDispatchCommand();
  const threadLabel = formatThreadLabel(requirement);
  const presets = [...PRESET_SKEINS.filter((skeins) => skeins < maxSkeins), maxSkeins];

  async function submitQuantity(): Promise<void> {
    const input = form.parseInput();
    if (!input) return;
    const result = await dispatchCommand(createCommand(requirement.id, input.skeins), {
      describeChange: () => `${pastTense} ${formatSkeins(input.skeins)} of ${threadLabel}`,
      onError: (message) => form.setError('skeins', message),
    });
    if (result.ok) onClose();
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<Button label={label} onPress={submitQuantity} />}
    >
      <ScrollBody>
        <ListRow
          title={threadLabel}
          subtitle={
            action === 'reserve'
              ? `${availableSkeins} available · ${need} still needed`
              : `${requirement.reservedSkeins} reserved`
          }
          leading={<Bobbin hex={requirement.hex} />}
        />
        <QuantityField label="Skeins" {...form.bindField('skeins')}>
          <Row shouldWrap>
            {presets.map((skeins) => (
              <Chip
                key={skeins}
                label={skeins === maxSkeins ? `All ${skeins}` : String(skeins)}
                isSelected={form.texts.skeins === String(skeins)}
                onPress={() => form.setTexts({ skeins: String(skeins) })}
              />
            ))}
          </Row>
        </QuantityField>
      </ScrollBody>
    </Sheet>
  );
}
