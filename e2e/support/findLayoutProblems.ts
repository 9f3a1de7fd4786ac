/**
 * Lists clipped, split and overlapping text, small touch targets and controls without a role.
 * Playwright serializes this function to run it in the page, so its helpers are nested.
 */
export function findLayoutProblems(): string[] {
  const TOLERANCE_PX = 1.5;
  const MIN_TOUCH_SIZE = 48;
  // A longer word can be wider than the screen at 200%.
  const MAX_UNBROKEN_WORD_LENGTH = 11;
  const CONTROL_SELECTOR =
    'button, input, textarea, a[href], [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=slider], [role=link]';
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX' },
    { start: 'top', end: 'bottom', overflow: 'overflowY' },
  ] as const;

  const root = document.getElementById('root')!;
  const problems = new Set<string>();

  function isExposed(element: Element) {
    return (
      element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
      !element.closest('[aria-hidden=true], [inert]')
    );
  }

  function describeElement(element: Element) {
    const name = element.getAttribute('aria-label') ?? element.textContent?.trim().slice(0, 50);
    const testId = element.closest('[data-testid]')?.getAttribute('data-testid');
    return `"${name}" in ${testId ?? 'the page'}`;
  }

  function listAncestors(element: Element | null): Element[] {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function getLineRects(node: Text, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  function isScrollable(overflow: string) {
    return overflow === 'auto' || overflow === 'scroll';
  }

  /** Content beyond a scroll view is reachable, so each axis is checked up to its scroll view. */
  function isClipped(rect: DOMRect, element: Element) {
    const ancestors = listAncestors(element);
    return AXES.some(({ start, end, overflow }) => {
      for (const ancestor of ancestors) {
        const value = getComputedStyle(ancestor)[overflow];
        const bounds = ancestor.getBoundingClientRect();
        if (isScrollable(value)) {
          const isScrollViewCollapsed = bounds[end] - bounds[start] < MIN_TOUCH_SIZE / 2;
          return isScrollViewCollapsed;
        }
        const isBoundary =
          value !== 'visible' || ancestor === root || ancestor.matches(CONTROL_SELECTOR);
        const isOutside =
          rect[start] < bounds[start] - TOLERANCE_PX || rect[end] > bounds[end] + TOLERANCE_PX;
        if (isBoundary && isOutside) return true;
      }
      return false;
    });
  }

  /** Text may pass under a floating button or a snackbar, which are in another layer. */
  function getLayer(element: Element) {
    return listAncestors(element).find((ancestor) => {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      const isSnackbar = ancestor.matches('[data-testid=snackbar]');
      return isSnackbar || isScrollable(overflowX) || isScrollable(overflowY);
    });
  }

  function isOverlapping(first: DOMRect, second: DOMRect) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    // A line box is taller than its glyphs.
    return width > TOLERANCE_PX && height > Math.min(first.height, second.height) / 4;
  }

  /** An excerpt that ends in an ellipsis after several lines is shortened on purpose. */
  function isExcerpt(element: Element) {
    return listAncestors(element).some(
      (ancestor) => getComputedStyle(ancestor).webkitLineClamp !== 'none',
    );
  }

  const lines: { rect: DOMRect; element: Element; layer: Element | undefined }[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement!;
    if (!isExposed(element) || isExcerpt(element)) continue;

    const layer = getLayer(element);
    for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
      const rects = getLineRects(node, index, index + word.length);
      lines.push(...rects.map((rect) => ({ rect, element, layer })));
      if (rects.some((rect) => isClipped(rect, element))) {
        problems.add(`Clipped text: ${describeElement(element)}`);
      }
      const isShortWord = /^\p{L}+$/u.test(word) && word.length <= MAX_UNBROKEN_WORD_LENGTH;
      if (isShortWord && rects.some((rect) => rect.top !== rects[0]?.top)) {
        problems.add(`Word split across lines: "${word}" of ${describeElement(element)}`);
      }
    }
  }

  lines.forEach((line, index) => {
    for (const other of lines.slice(index + 1)) {
      const areNeighbours = line.layer === other.layer && line.element !== other.element;
      if (areNeighbours && isOverlapping(line.rect, other.rect)) {
        problems.add(
          `Overlapping text: ${describeElement(line.element)} and ${describeElement(other.element)}`,
        );
      }
    }
  });

  for (const control of [...root.querySelectorAll(CONTROL_SELECTOR)].filter(isExposed)) {
    const rect = control.getBoundingClientRect();
    if (Math.min(rect.width, rect.height) < MIN_TOUCH_SIZE - 0.5) {
      const size = `${Math.round(rect.width)} x ${Math.round(rect.height)}`;
      problems.add(`Small touch target (${size}): ${describeElement(control)}`);
    }
    if (isClipped(rect, control.parentElement!)) {
      problems.add(`Clipped control: ${describeElement(control)}`);
    }
  }

  for (const element of [...root.querySelectorAll('div[tabindex="0"]:not([role])')]) {
    if (isExposed(element)) problems.add(`Control without a role: ${describeElement(element)}`);
  }

  return [...problems];
}
