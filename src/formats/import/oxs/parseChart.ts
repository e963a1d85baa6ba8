import { Parser } from 'htmlparser2';
import { InputError } from '../../../domain/parsing';
import type { ReadOptions } from '../importSource';
import { assertRowCount } from '../rows';
import { processInSlices } from '../slices';
import { tallyElement, type Attributes, type TalliesByIndex } from './stitchTally';

export interface PaletteItem {
  readonly attributes: Attributes;
  readonly blends: Attributes[];
}

export interface Chart {
  properties: Attributes;
  readonly palette: PaletteItem[];
  readonly tallies: TalliesByIndex;
}

const SLICE_LENGTH = 128 * 1024;
/** A valid chart is four elements deep. */
const MAX_DEPTH = 32;

const MESSAGES = {
  notChart:
    'This is not an OXS pattern: it has no chart in it. Export the pattern as OXS, or the list as CSV.',
  notStock:
    'This is a pattern, not a list of threads you own. Open it with “Import pattern” on the Projects tab.',
  tooDeep: 'This pattern is damaged: its parts are nested too deep. Export it again.',
  cutShort: 'This pattern is cut short, so threads may be missing. Download or export it again.',
};

/** Streams `text` through the XML parser, keeping the palette and one tally per palette index. */
export async function parseChart(text: string, options: ReadOptions): Promise<Chart> {
  const chart: Chart = { properties: {}, palette: [], tallies: new Map() };
  const openElements: string[] = [];
  let colorCount = 0;
  let hasRoot = false;

  function collectElement(name: string, attributes: Attributes): void {
    if (name === 'properties') {
      chart.properties = attributes;
    } else if (name === 'palette_item' || name === 'blend') {
      colorCount += 1;
      assertRowCount(colorCount);
      if (name === 'blend') chart.palette.at(-1)?.blends.push(attributes);
      else chart.palette.push({ attributes, blends: [] });
    } else if (openElements[1] !== 'special_stitch_models') {
      // The stitches of a model are a template, with a dummy palette index.
      tallyElement(chart.tallies, name, attributes);
    }
  }

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (!hasRoot && name !== 'chart') throw new InputError(MESSAGES.notChart);
        if (options.purpose === 'stock') throw new InputError(MESSAGES.notStock);
        if (openElements.length >= MAX_DEPTH) throw new InputError(MESSAGES.tooDeep);
        hasRoot = true;
        openElements.push(name);
        collectElement(name, attributes);
      },
      onclosetag() {
        openElements.pop();
      },
    },
    { xmlMode: true },
  );

  // Rejects a truncated download without streaming it first.
  if (text.includes('<chart>') && !text.includes('</chart')) {
    throw new InputError(MESSAGES.cutShort);
  }
  await processInSlices({ length: text.length, sliceLength: SLICE_LENGTH }, options, (start, end) =>
    parser.write(text.slice(start, end)),
  );
  // parser.end() is not called: it would close the open elements and hide a truncation.
  if (!hasRoot) throw new InputError(MESSAGES.notChart);
  if (openElements.length > 0) throw new InputError(MESSAGES.cutShort);
  return chart;
}
