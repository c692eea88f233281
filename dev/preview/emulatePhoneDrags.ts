const MAX_CLICK_DISTANCE = 8;

/** Resolves two conflicts with a pan gesture as a phone does. A browser does the opposite. */
export function emulatePhoneDrags(): void {
  let start = { x: 0, y: 0 };

  function recordStart({ clientX, clientY }: PointerEvent): void {
    start = { x: clientX, y: clientY };
  }

  /** A dragged sheet keeps the same button under the mouse, so the release would click it. */
  function cancelClickAfterDrag(event: PointerEvent): void {
    const distance = Math.hypot(event.clientX - start.x, event.clientY - start.y);
    if (event.pointerType === 'mouse' && distance > MAX_CLICK_DISTANCE) {
      event.stopPropagation();
    }
  }

  /** The browser would cancel the sheet's pan to scroll content that is already at its top. */
  function preventSheetOverscroll(event: TouchEvent): void {
    const content = (event.target as Element).closest('[data-testid="sheet-content"]');
    const { clientX, clientY } = event.touches[0];
    const isDownward = clientY - start.y > Math.abs(clientX - start.x);
    if (content?.scrollTop === 0 && isDownward && event.cancelable) {
      event.preventDefault();
    }
  }

  window.addEventListener('pointerdown', recordStart, { capture: true });
  window.addEventListener('click', cancelClickAfterDrag, { capture: true });
  window.addEventListener('touchmove', preventSheetOverscroll, { capture: true, passive: false });
}
