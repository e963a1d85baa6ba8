export const NOT_OWNED_REASON = 'It is marked as not owned.';

const OWNED_PATTERN =
  /^(y|yes|true|x|[✓✔☑✅]\uFE0F?|ok|own|owned|have( it)?|got( it)?|in stock|in stash|on hand|available|(running )?low( stock)?|partial|in use|full|new)$/;
const UNOWNED_PATTERN =
  /^(n|no|false|none|[-–—✗✘☐❌]|unowned|not (owned|in stock)|don['’]?t (have|own)|out( of stock)?|empty|used up|missing|need(ed)?|want(ed)?|wish ?list|(need )?(to )?buy|ordered|on order)$/;

/** Returns whether a status word means "owned", or null if it is not recognized. */
export function parseOwnership(cell: string): boolean | null {
  const status = cell.toLowerCase().replace(/\b-\b|_/g, ' ');
  if (OWNED_PATTERN.test(status)) return true;
  return UNOWNED_PATTERN.test(status) ? false : null;
}
