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
  /** Shows `message` at `name` until that field, or one of `relatedNames`, changes. */
  readonly setError: (name: keyof Input, message: string, relatedNames?: (keyof Input)[]) => void;
  /** Returns the parsed input, or null after showing each invalid field's error. */
  readonly parseInput: () => Input | null;
  readonly resetTexts: (texts: FieldTexts<Input>) => void;
}

interface FieldError<Input> {
  readonly name: keyof Input;
  readonly message: string;
  /** The form's texts when the error arose. */
  readonly texts: FieldTexts<Input>;
  readonly relatedNames?: (keyof Input)[];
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
  const [errors, setErrors] = useState<FieldError<Input>[]>([]);

  const fieldNames = Object.keys(parsers) as (keyof Input)[];
  const texts = { ...initialTexts, ...getAutofill?.({ ...initialTexts, ...edits }), ...edits };
  const setTexts = (patch: PartialTexts): void => setEdits((current) => ({ ...current, ...patch }));

  const isCurrentError = (error: FieldError<Input>): boolean =>
    [error.name, ...(error.relatedNames ?? [])].every((name) => error.texts[name] === texts[name]);

  return {
    texts,
    edits,
    isDirty: fieldNames.some((name) => name in edits && edits[name] !== initialTexts[name]),
    setTexts,

    bindField: (name) => ({
      value: texts[name],
      error: errors.find((error) => error.name === name && isCurrentError(error))?.message,
      isFirstError: errors[0]?.name === name,
      onChangeText: (text) => setTexts({ [name]: text } as PartialTexts),
    }),

    setError: (name, message, relatedNames) => setErrors([{ name, message, texts, relatedNames }]),

    parseInput: () => {
      const input: Partial<Input> = {};
      const nextErrors: typeof errors = [];
      for (const name of fieldNames) {
        const parsed = parsers[name](texts[name]);
        if (parsed.ok) input[name] = parsed.value;
        else nextErrors.push({ name, message: parsed.message, texts });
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
