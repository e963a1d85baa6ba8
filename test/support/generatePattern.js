const dmcTable = require('../../src/domain/reference/dmc.json');

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** Returns a Lehmer generator of numbers in (0, 1). */
function createRandom(seed) {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

function escapeAttribute(text) {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatPaletteItem(tableEntry, offset) {
  const [code, hex, ...nameWords] = tableEntry.split(' ');
  const name = escapeAttribute(nameWords.join(' '));
  return `<palette_item index="${offset + 1}" number="DMC ${code}" name="${name}" color="${hex.slice(1)}" strands="2"/>`;
}

/**
 * Returns the OXS text of a 14-count pattern of full crosses. It uses each of the first
 * `colorCount` colors of the DMC card at least once, and `seed` distributes the other stitches.
 */
function generatePattern({ stitchCount, colorCount, seed = 1, title = 'Generated pattern' }) {
  if (colorCount > Math.min(stitchCount, dmcTable.colors.length)) {
    throw new RangeError(`colorCount ${colorCount} exceeds stitchCount or the DMC table's length.`);
  }
  const getRandom = createRandom(seed);
  const width = Math.ceil(Math.sqrt(stitchCount));
  const stitches = Array.from({ length: stitchCount }, (_, index) => {
    // Squaring makes a few colors dominant, as in real patterns.
    const colorIndex = index < colorCount ? index : Math.floor(getRandom() ** 2 * colorCount);
    return `<stitch x="${index % width}" y="${Math.floor(index / width)}" palindex="${colorIndex + 1}"/>`;
  });
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<chart>',
    `<properties oxsversion="1.0" charttitle="${escapeAttribute(title)}" chartwidth="${width}" chartheight="${width}" stitchesperinch="14"/>`,
    '<palette>',
    '<palette_item index="0" number="cloth" name="cloth" color="FFFFFF"/>',
    ...dmcTable.colors.slice(0, colorCount).map(formatPaletteItem),
    '</palette>',
    '<fullstitches>',
    stitches.join('\n'),
    '</fullstitches>',
    '</chart>',
  ].join('\n');
}

module.exports = { generatePattern };
