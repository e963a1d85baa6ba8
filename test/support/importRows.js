import { planImport } from '../../src/domain/import/importPlan';
import { DEFAULT_ESTIMATE_SETTINGS } from '../../src/domain/skeinEstimate';

function createImportRow(fields, index) {
  const origin = { location: `Line ${index + 1}`, sourceText: fields.code ?? '' };
  const blankFields = {
    name: null,
    hex: null,
    skeins: null,
    usage: null,
    dyeLot: null,
    notes: null,
  };
  return { kind: 'thread', ...origin, brand: 'DMC', ...blankFields, ...fields };
}

/** Plans an import of partial rows. A row's brand defaults to DMC and its other fields to null. */
export function planRows(records, partialRows, options) {
  return planImport(records, partialRows.map(createImportRow), {
    purpose: 'stock',
    estimateSettings: DEFAULT_ESTIMATE_SETTINGS,
    chosenColors: new Map(),
    ...options,
  });
}
