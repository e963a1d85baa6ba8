import { THREAD_FIELDS, type ThreadInput } from '../../domain/fields';
import type { Records, Thread } from '../../domain/records';
import { DEFAULT_BRAND } from '../../domain/reference/brands';
import { findReferenceColor } from '../../domain/reference/referenceColors';
import { resolveThread } from '../../domain/stock/identity';
import { useForm, type FieldTexts, type Form } from '../../hooks/useForm';

type ThreadTexts = FieldTexts<ThreadInput>;

export const EMPTY_THREAD_TEXTS: ThreadTexts = {
  brand: DEFAULT_BRAND,
  code: '',
  name: '',
  hex: '',
  ownedSkeins: '1',
  dyeLot: '',
  notes: '',
};

function getThreadTexts({
  brand,
  code,
  name,
  hex,
  ownedSkeins,
  dyeLot,
  notes,
}: Thread): ThreadTexts {
  return {
    brand,
    code,
    hex,
    name: name ?? '',
    ownedSkeins: String(ownedSkeins),
    dyeLot: dyeLot ?? '',
    notes: notes ?? '',
  };
}

/** The name and color follow the code, unless they are the user's own. */
export function useThreadForm(
  records: Records,
  thread: Thread | undefined,
  prefill: Partial<ThreadTexts> | undefined,
): Form<ThreadInput> {
  const initialTexts = thread ? getThreadTexts(thread) : { ...EMPTY_THREAD_TEXTS, ...prefill };
  // A stored value that equals the reference value was filled in, not typed.
  const autofilledTexts = thread
    ? findReferenceColor(thread.brand, thread.code)
    : EMPTY_THREAD_TEXTS;

  return useForm(THREAD_FIELDS, initialTexts, (texts) => {
    const { storedHex, reference } = resolveThread(records, texts.brand, texts.code);
    const chooseText = (field: 'name' | 'hex', suggestion: string | undefined): string =>
      suggestion && texts[field] === autofilledTexts?.[field] ? suggestion : texts[field];
    return {
      name: chooseText('name', reference?.name),
      hex: chooseText('hex', storedHex ?? reference?.hex),
    };
  });
}
