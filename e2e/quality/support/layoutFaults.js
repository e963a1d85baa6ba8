/** Lists the layout faults of the open sheet, or else of the active screen. Runs in the page. */
function findLayoutFaults() {
  const TOLERANCE = 1.5;
  const MIN_SCROLL_AREA_HEIGHT = 130;
  const root = document.querySelector('[role="dialog"]') ?? document.body;

  const isOnActiveScreen = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]:has([role="heading"])');
  const canScroll = (element, property) => /auto|scroll/.test(getComputedStyle(element)[property]);
  const listAncestors = (element) =>
    element === root ? [root] : [element, ...listAncestors(element.parentElement)];
  const findScrollArea = (element) =>
    listAncestors(element).find((ancestor) => canScroll(ancestor, 'overflowY'));

  function listWords() {
    const words = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const match of node.data.matchAll(/[^\s-]+/g)) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        const lineCount = range.getClientRects().length;
        if (lineCount === 0) continue;
        const box = range.getBoundingClientRect();
        words.push({ name: match[0], element: node.parentElement, box, lineCount });
      }
    }
    return words;
  }

  function listControls() {
    const selector = 'button, input, textarea, svg, [role="checkbox"], [role="radio"]';
    return Array.from(root.querySelectorAll(selector), (element) => ({
      name: element.ariaLabel ?? element.tagName,
      element,
      box: element.getBoundingClientRect(),
    }));
  }

  /** True if `box` extends past an ancestor that lies inside the nearest scroll area of the axis. */
  function overflowsAxis({ element, box }, overflowProperty, start, end) {
    for (const ancestor of listAncestors(element)) {
      if (canScroll(ancestor, overflowProperty)) return false;
      if (getComputedStyle(ancestor).display === 'contents') continue;
      const bounds = ancestor.getBoundingClientRect();
      if (box[start] < bounds[start] - TOLERANCE || box[end] > bounds[end] + TOLERANCE) return true;
    }
    return false;
  }

  const isClipped = (item) =>
    overflowsAxis(item, 'overflowX', 'left', 'right') ||
    overflowsAxis(item, 'overflowY', 'top', 'bottom');

  // The tab bar stacks each tab's active and inactive icon, and shows one of them.
  const areTabIcons = (...items) =>
    items.every(({ element }) => element.matches('[role="tab"] [aria-hidden]'));

  function areOverlapping(first, second) {
    const getOverlap = (start, end) =>
      Math.min(first.box[end], second.box[end]) - Math.max(first.box[start], second.box[start]);
    return (
      getOverlap('left', 'right') > TOLERANCE &&
      getOverlap('top', 'bottom') > TOLERANCE &&
      !areTabIcons(first, second) &&
      !first.element.contains(second.element) &&
      !second.element.contains(first.element) &&
      findScrollArea(first.element) === findScrollArea(second.element)
    );
  }

  const isScrollAreaTooShort = (area) =>
    area.clientHeight < Math.min(area.scrollHeight, MIN_SCROLL_AREA_HEIGHT);

  const items = [...listWords(), ...listControls()].filter((item) =>
    isOnActiveScreen(item.element),
  );
  if (items.length === 0) return ['nothing is rendered'];
  const scrollAreas = Array.from(root.querySelectorAll('div')).filter(
    (element) => canScroll(element, 'overflowY') && isOnActiveScreen(element),
  );

  return [
    ...items.filter(isClipped).map(({ name }) => `"${name}" is clipped`),
    ...items.filter((item) => item.lineCount > 1).map(({ name }) => `"${name}" breaks mid-word`),
    ...items.flatMap((first, index) =>
      items
        .slice(index + 1)
        .filter((second) => areOverlapping(first, second))
        .map((second) => `"${first.name}" overlaps "${second.name}"`),
    ),
    ...scrollAreas
      .filter(isScrollAreaTooShort)
      .map((area) => `the scroll area is only ${area.clientHeight} high`),
  ];
}

module.exports = { findLayoutFaults };
