import { useState } from 'react';

import type { FieldParsers } from '../domain/fields';

export type FieldTexts<Input> = Readonly<Record<keyof Input, string>>;

export interface FieldBinding {
  readonly value: string;
  readonly error: string | undefined;
  /** True for the first invalid field, which scrolls into view. */
  readonly isFirstError: boolean;
  readonly onChangeText: (text: string) => void;
}

export interface Form<Input> {
  readonly texts: FieldTexts<Input>;
  /** Only the fields that the user has changed. */
  readonly edits: Partial<FieldTexts<Input>>;
  readonly isDirty: boolean;
  readonly bindField: (name: keyof Input) => FieldBinding;
  readonly setTexts: (patch: Partial<FieldTexts<Input>>) => void;
  readonly setError: (name: keyof Input, message: string) => void;
  /** Returns the parsed input, or null after showing each invalid field's error. */
  readonly parseInput: () => Input | null;
  readonly resetTexts: (texts: FieldTexts<Input>) => void;
}

/** `getAutofill` supplies the text of fields that the user has not changed. */
export function useForm<Input>(
  parsers: FieldParsers<Input>,
  defaultTexts: FieldTexts<NoInfer<Input>>,
  getAutofill?: (texts: FieldTexts<Input>) => Partial<FieldTexts<NoInfer<Input>>>,
): Form<Input> {
  type PartialTexts = Partial<Record<keyof Input, string>>;
  const [initialTexts, setInitialTexts] = useState(defaultTexts);
  const [edits, setEdits] = useState<PartialTexts>({});
  // An error is shown only while its field still holds the text that caused it.
  const [errors, setErrors] = useState<{ name: keyof Input; text: string; message: string }[]>([]);

  const fieldNames = Object.keys(parsers) as (keyof Input)[];
  const texts = { ...initialTexts, ...getAutofill?.({ ...initialTexts, ...edits }), ...edits };
  const setTexts = (patch: PartialTexts): void => setEdits((current) => ({ ...current, ...patch }));

  return {
    texts,
    edits,
    isDirty: fieldNames.some((name) => name in edits && edits[name] !== initialTexts[name]),
    setTexts,

    bindField: (name) => ({
      value: texts[name],
      error: errors.find((error) => error.name === name && error.text === texts[name])?.message,
      isFirstError: errors[0]?.name === name,
      onChangeText: (text) => setTexts({ [name]: text } as PartialTexts),
    }),

    setError: (name, message) => setErrors([{ name, text: texts[name], message }]),

    parseInput: () => {
      const input: Partial<Input> = {};
      const nextErrors: typeof errors = [];
      for (const name of fieldNames) {
        const parsed = parsers[name](texts[name]);
        if (parsed.ok) input[name] = parsed.value;
        else nextErrors.push({ name, text: texts[name], message: parsed.message });
      }
      setErrors(nextErrors);
      return nextErrors.length === 0 ? (input as Input) : null;
    },

    resetTexts: (nextTexts) => {
      setInitialTexts(nextTexts);
      setEdits({});
      setErrors([]);
    },
  };
}
