interface Fiber {
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/**
 * Runs in the page. react-native-web has no system text size, so this scales each text element to
 * its `maxFontSizeMultiplier`, which is what a phone does at its largest setting.
 */
export function applyLargestText(): void {
  const elements = document.querySelectorAll<HTMLElement>('.phone *, [aria-modal] *');
  const scaledSizes = [...elements].map(element => {
    const [, fiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
    const parent = (fiber as Fiber | undefined)?.return;
    // A context provider lies between a top-level Text and its element.
    const owner = element.dir === 'auto' && element.tagName !== 'INPUT' ? parent?.return : parent;
    const scale = owner?.memoizedProps?.maxFontSizeMultiplier;
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, scale, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, scale, fontSize, lineHeight } of scaledSizes) {
    if (scale !== undefined) {
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
    }
  }
}
