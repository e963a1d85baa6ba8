/*
 * On a phone, a covered screen keeps its size. In a browser the stack gives it `display: none`,
 * so FlashList would measure every row as zero and render them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone detaches inactive tabs. In a browser they would still be painted and take keyboard focus. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
