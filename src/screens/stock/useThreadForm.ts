import { THREAD_FIELDS, type ThreadInput } from '../../domain/fields';
import type { Records, Thread } from '../../domain/records';
import { DEFAULT_BRAND } from '../../domain/reference/brands';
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

/** For a new thread, the name and color follow the code until the user types their own. */
export function useThreadForm(
  records: Records,
  thread: Thread | undefined,
  prefill: Partial<ThreadTexts> | undefined,
): Form<ThreadInput> {
  const initialTexts = thread ? getThreadTexts(thread) : { ...EMPTY_THREAD_TEXTS, ...prefill };
  return useForm(THREAD_FIELDS, initialTexts, ({ brand, code, hex }) => {
    if (thread) return {};
    const { storedHex, reference } = resolveThread(records, brand, code);
    return { name: reference?.name ?? '', hex: hex || (storedHex ?? reference?.hex ?? '') };
  });
}
