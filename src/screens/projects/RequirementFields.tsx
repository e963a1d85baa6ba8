import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BrandField } from '../../components/form/BrandField';
import { ColorField } from '../../components/form/ColorField';
import { QuantityField } from '../../components/form/QuantityField';
import {
  getReferenceColorHint,
  ReferenceSuggestions,
} from '../../components/form/ReferenceSuggestions';
import { TextField } from '../../components/form/TextField';
import { ThreadPickerSheet } from '../../components/sheets/ThreadPickerSheet';
import type { RequirementInput } from '../../domain/fields';
import type { Records, ThreadIdentity } from '../../domain/records';
import { getAvailableSkeins } from '../../domain/stock/counts';
import { resolveThread } from '../../domain/stock/identity';
import type { Form } from '../../hooks/useForm';
import { EstimateSheet } from './EstimateSheet';

export function RequirementFields({
  records,
  form,
}: {
  readonly records: Records;
  readonly form: Form<RequirementInput>;
}): ReactNode {
  const [openSheet, setOpenSheet] = useState<'picker' | 'estimate' | null>(null);
  const { texts, edits } = form;
  const { thread } = resolveThread(records, texts.brand, texts.code);
  const closeSheet = (): void => setOpenSheet(null);
  const selectThread = ({ brand, code }: ThreadIdentity): void => form.setTexts({ brand, code });

  return (
    <>
      {records.threads.size > 0 && (
        <Button
          label="Choose from stock"
          icon="search"
          variant="soft"
          onPress={() => setOpenSheet('picker')}
        />
      )}
      <Card>
        <BrandField isRequired {...form.bindField('brand')} />
        <TextField
          label="Code"
          isRequired
          placeholder="310, B5200, Ecru…"
          autoCorrect={false}
          hint={thread && `In your stock: ${getAvailableSkeins(records, thread.key)} available`}
          {...form.bindField('code')}
        >
          <ReferenceSuggestions
            brand={texts.brand}
            query={edits.code ?? ''}
            onSelect={selectThread}
          />
        </TextField>
        <ColorField
          label="Hex color"
          isRequired
          hint={
            thread ? 'A thread in your stock keeps its own color.' : getReferenceColorHint(texts)
          }
          {...form.bindField('hex')}
        />
      </Card>
      <Card>
        <QuantityField label="Needed skeins" isRequired {...form.bindField('neededSkeins')} />
        <Button
          label="Estimate from stitches"
          icon="calculator-outline"
          variant="soft"
          isCompact
          onPress={() => setOpenSheet('estimate')}
        />
      </Card>
      {openSheet === 'picker' && <ThreadPickerSheet onPick={selectThread} onClose={closeSheet} />}
      {openSheet === 'estimate' && (
        <EstimateSheet
          onApply={(skeins) => form.setTexts({ neededSkeins: String(skeins) })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
