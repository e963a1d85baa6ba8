import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BrandField } from '../../components/form/BrandField';
import { TextField } from '../../components/form/TextField';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/layout/Flex';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { ColumnRoles } from './ColumnRoles';
import type { ImportForm } from './useImportForm';

interface ImportInputCardProps {
  readonly form: ImportForm;
  readonly placeholder: string;
  readonly hint: string;
}

/** The text or file to import. `children` are buttons for further ways in. */
export function ImportInputCard({
  form,
  placeholder,
  hint,
  children,
}: PropsWithChildren<ImportInputCardProps>): ReactNode {
  const { file, isReading, source } = form;
  return (
    <Card>
      {(!file || children) && (
        <Row shouldWrap>
          {children}
          {!file && (
            <Button
              label="Choose file"
              icon="document-outline"
              variant="soft"
              isCompact
              shouldGrow
              onPress={form.chooseFile}
            />
          )}
        </Row>
      )}
      {file ? (
        <ListRow
          title={file.name}
          subtitle={form.text.trim() === '' ? null : 'Used instead of the list you typed'}
          leading={<IconTile name="document-text-outline" />}
          trailing={
            <Button
              label={isReading ? 'Cancel' : 'Remove'}
              hint={file.name}
              variant="plain"
              isCompact
              onPress={form.removeFile}
            />
          }
        />
      ) : (
        <TextField
          label="List of threads"
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          placeholder={placeholder}
          hint={hint}
          value={form.text}
          onChangeText={form.setText}
        />
      )}
      {file && isReading && (
        <ProgressBar label="Reading the file" percent={form.progressFraction * 100} />
      )}
      {form.error && <Notice text={form.error} isError />}
      <BrandField
        hint="For codes that name no brand."
        value={form.brand}
        error={form.brandError}
        onChangeText={form.setBrand}
      />
      {source?.columns && <ColumnRoles columns={source.columns} onChange={form.setColumnRoles} />}
    </Card>
  );
}
