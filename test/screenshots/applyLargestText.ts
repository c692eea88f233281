interface Fiber {
  type: unknown;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

/**
 * Runs in the page. react-native-web has no system text size, so this scales each text element to
 * its `maxFontSizeMultiplier`, which is what a phone does at its largest setting.
 */
export function applyLargestText(): void {
  const sizes = [...document.querySelectorAll<HTMLElement>('body *')].map(element => {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
    let scale: number | undefined;
    // Searches the components between this element and its parent element.
    while (fiber && typeof fiber.type !== 'string') {
      scale ??= fiber.memoizedProps?.maxFontSizeMultiplier;
      fiber = fiber.return;
    }
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, scale, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, scale, fontSize, lineHeight } of sizes) {
    if (scale !== undefined) {
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${lineHeight * scale}px`;
    }
  }
}
