import type { ReactNode, Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Swatch } from '../../components/color/Swatch';
import { BrandField } from '../../components/form/BrandField';
import { ColorField } from '../../components/form/ColorField';
import { QuantityField } from '../../components/form/QuantityField';
import {
  getReferenceColorHint,
  ReferenceSuggestions,
} from '../../components/form/ReferenceSuggestions';
import { TextField } from '../../components/form/TextField';
import { normalizeHex } from '../../domain/color/hex';
import type { ThreadInput } from '../../domain/fields';
import type { ReferenceColor } from '../../domain/reference/referenceColors';
import type { Form } from '../../hooks/useForm';
import { RADII } from '../../theme/metrics';

interface ThreadFieldsProps {
  readonly form: Form<ThreadInput>;
  readonly codeInputRef: Ref<TextInput>;
  /** Set after a save was refused as a duplicate. */
  readonly onOpenDuplicate: (() => void) | undefined;
}

export function ThreadFields({
  form,
  codeInputRef,
  onOpenDuplicate,
}: ThreadFieldsProps): ReactNode {
  const { texts, edits } = form;
  const codeField = form.bindField('code');
  const previewHex = normalizeHex(texts.hex);

  // Autofill skips a field that the user has emptied, so a chosen suggestion fills those itself.
  const selectByCode = ({ brand, code, name, hex }: ReferenceColor): void =>
    form.setTexts({
      brand,
      code,
      ...(edits.name === '' && { name }),
      ...(edits.hex === '' && { hex }),
    });

  function selectByName(color: ReferenceColor): void {
    selectByCode(color);
    form.setTexts({ name: color.name });
  }

  return (
    <>
      <Swatch hex={previewHex} style={styles.preview}>
        {!previewHex && (
          <AppText variant="caption" tone="muted">
            The color appears here
          </AppText>
        )}
      </Swatch>
      <Card>
        <BrandField isRequired {...form.bindField('brand')} />
        <TextField
          ref={codeInputRef}
          label="Code"
          isRequired
          placeholder="310, B5200, Ecru…"
          autoFocus={texts.code === ''}
          autoCorrect={false}
          {...codeField}
        >
          {onOpenDuplicate && codeField.error ? (
            <Button
              label="Open existing thread"
              variant="soft"
              isCompact
              onPress={onOpenDuplicate}
            />
          ) : (
            <ReferenceSuggestions
              brand={texts.brand}
              query={edits.code ?? ''}
              onSelect={selectByCode}
            />
          )}
        </TextField>
        <TextField label="Name" autoCapitalize="words" {...form.bindField('name')}>
          {texts.code === '' && (
            <ReferenceSuggestions brand={texts.brand} query={texts.name} onSelect={selectByName} />
          )}
        </TextField>
        <ColorField
          label="Hex color"
          isRequired
          hint={getReferenceColorHint(texts)}
          {...form.bindField('hex')}
        />
        <QuantityField label="Owned skeins" isRequired {...form.bindField('ownedSkeins')} />
      </Card>
      <Card>
        <TextField label="Dye lot" autoCorrect={false} {...form.bindField('dyeLot')} />
        <TextField label="Notes" multiline {...form.bindField('notes')} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.lg,
  },
});
