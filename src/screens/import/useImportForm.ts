import { useMemo, useState } from 'react';

import { useStores } from '../../context/StoresContext';
import { THREAD_FIELDS } from '../../domain/fields';
import type { ImportPurpose } from '../../domain/import/importPlan';
import { DEFAULT_BRAND } from '../../domain/reference/brands';
import type { ColumnRole, ImportInput } from '../../formats/import/importSource';
import { useDebouncedText } from '../../hooks/useDebouncedText';
import { FILE_FAILURE_MESSAGE, useStatusMessages } from '../../hooks/useStatusMessages';
import type { PickedFile } from '../../services/files';
import { useImportReader, type ReadRequest, type ReadState } from './useImportReader';

export interface ImportForm extends ReadState {
  readonly brand: string;
  readonly brandError: string | undefined;
  readonly text: string;
  /** Takes precedence over `text`. */
  readonly file: PickedFile | null;
  readonly hasInput: boolean;
  readonly chosenColors: ReadonlyMap<string, string>;
  readonly setBrand: (brand: string) => void;
  readonly setText: (text: string) => void;
  readonly chooseFile: () => Promise<void>;
  readonly removeFile: () => void;
  readonly setColumnRoles: (roles: readonly ColumnRole[]) => void;
  readonly chooseColor: (key: string, hex: string) => void;
}

/** The input of a stock or pattern import, and what the readers make of it. */
export function useImportForm(purpose: ImportPurpose): ImportForm {
  const { services } = useStores();
  const { runTask } = useStatusMessages();
  const [brand, setBrand] = useState(DEFAULT_BRAND);
  const [text, setText] = useState('');
  const [file, setFile] = useState<PickedFile | null>(null);
  const [columnRoles, setColumnRoles] = useState<readonly ColumnRole[]>();
  const [chosenColors, setChosenColors] = useState<ReadonlyMap<string, string>>(new Map());
  const debouncedText = useDebouncedText(text);
  const debouncedBrand = useDebouncedText(brand);
  const parsedBrand = THREAD_FIELDS.brand(brand);

  const request = useMemo((): ReadRequest | null => {
    const defaultBrand = THREAD_FIELDS.brand(debouncedBrand);
    if (!defaultBrand.ok || (!file && debouncedText.trim() === '')) return null;
    const input: ImportInput = file
      ? { kind: 'file', ...file }
      : { kind: 'text', text: debouncedText };
    return { input, options: { purpose, defaultBrand: defaultBrand.value, columnRoles } };
  }, [file, debouncedText, debouncedBrand, purpose, columnRoles]);
  const readState = useImportReader(request);

  function replaceFile(nextFile: PickedFile | null): void {
    setFile(nextFile);
    setColumnRoles(undefined);
  }

  return {
    ...readState,
    isReading: readState.isReading || text !== debouncedText || brand !== debouncedBrand,
    brand,
    brandError: parsedBrand.ok ? undefined : parsedBrand.message,
    text,
    file,
    hasInput: file !== null || text.trim() !== '',
    chosenColors,
    setBrand,
    setColumnRoles,
    setText: (nextText) => {
      setText(nextText);
      // A new first line indicates another table. Any other edit keeps the chosen roles.
      if (nextText.split('\n', 1)[0] !== text.split('\n', 1)[0]) setColumnRoles(undefined);
    },
    chooseFile: async () => {
      const pickedFile = await runTask({ failureText: FILE_FAILURE_MESSAGE }, () =>
        services.files.pickFile(),
      );
      if (pickedFile) replaceFile(pickedFile);
    },
    removeFile: () => replaceFile(null),
    chooseColor: (key, hex) => setChosenColors((colors) => new Map(colors).set(key, hex)),
  };
}
