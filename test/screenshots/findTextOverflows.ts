/** Runs in the page. Returns one line for each text that does not fit, with the reason. */
export function findTextOverflows(): string[] {
  // Glyphs extend a little past a tight line height.
  const tolerance = { x: 0.5, y: 4 };

  /** One range for each match of `pattern` in the text of `element`. */
  function findRanges(element: Element, pattern: RegExp): Range[] {
    const ranges: Range[] = [];
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const match of node.textContent!.matchAll(pattern)) {
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + match[0].length);
        ranges.push(range);
      }
    }
    return ranges;
  }

  function isOutside(inner: DOMRect, outer: DOMRect): boolean {
    return (
      Math.max(outer.left - inner.left, inner.right - outer.right) > tolerance.x ||
      Math.max(outer.top - inner.top, inner.bottom - outer.bottom) > tolerance.y
    );
  }

  /** Compares the text with each box around it, up to the first that scrolls or is a modal. */
  function findOverflow(element: Element): string | null {
    // Leaves out spaces, which hang past the end of a line.
    const wordBoxes = findRanges(element, /\S+/g).map(range => range.getBoundingClientRect());
    let isInFlow = true;
    for (let parent: Element | null = element; parent; parent = parent.parentElement) {
      const { display, overflow, position } = getComputedStyle(parent);
      // The scroll view of a half-open sheet is disabled.
      if (/auto|scroll/.test(overflow) || parent.matches('[data-testid=sheet-content]')) {
        return null;
      }
      const parentBox = parent.getBoundingClientRect();
      if (display !== 'contents' && wordBoxes.some(box => isOutside(box, parentBox))) {
        if (overflow !== 'visible') {
          return parent === element ? 'ellipsized' : 'clipped';
        }
        if (isInFlow) {
          return 'overflows its box';
        }
      }
      if (position === 'fixed') {
        return null;
      }
      isInFlow &&= position !== 'absolute';
    }
    return null;
  }

  /** Japanese wraps between any two characters, so only alphabetic words count. */
  function findBrokenWord(element: Element): string | null {
    const word = findRanges(element, /[\p{Lu}\p{Ll}]{2,}/gu).find(
      range => new Set([...range.getClientRects()].map(box => box.top)).size > 1,
    );
    return word ? `breaks inside "${word}"` : null;
  }

  function isPlaceholderClipped(input: HTMLInputElement): boolean {
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = new OffscreenCanvas(1, 1).getContext('2d')!;
    context.font = `${fontSize} ${fontFamily}`;
    const contentWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return input.value === '' && context.measureText(input.placeholder).width > contentWidth;
  }

  // A covered screen is hidden from screen readers, and fills the window.
  const coveredScreens = [...document.querySelectorAll('[aria-hidden=true]')].filter(
    element => element.clientHeight === window.innerHeight,
  );
  const isVisible = (element: Element): boolean =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !coveredScreens.some(coveredScreen => coveredScreen.contains(element));
  // react-native-web gives each outermost Text this attribute. An icon has no letter or digit.
  const textElements = [...document.querySelectorAll('[dir=auto]')].filter(
    element => /[\p{L}\p{N}]/u.test(element.textContent) && isVisible(element),
  );
  const inputs = [...document.querySelectorAll('input')].filter(isVisible);
  const lines = [
    ...textElements.flatMap(element => {
      const reason = findOverflow(element) ?? findBrokenWord(element);
      return reason ? `${reason}: ${JSON.stringify(element.textContent)}` : [];
    }),
    ...inputs.filter(isPlaceholderClipped).map(input => `clipped: "${input.placeholder}"`),
  ];
  return [...new Set(lines)];
}
