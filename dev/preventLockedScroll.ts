function findScrollContainer(element: Element | null): Element | null {
  if (!element) return null;
  const { overflowX, overflowY, touchAction } = getComputedStyle(element);
  const isContainer = touchAction === 'none' || [overflowX, overflowY].includes('auto');
  return isContainer ? element : findScrollContainer(element.parentElement);
}

/**
 * A `touchmove` listener. On a phone, `scrollEnabled={false}` also applies to a finger that is
 * already down. A browser reads `touch-action` only when the touch starts, so it would take over a
 * drag that began with a long press inside a scroll view.
 */
export function preventLockedScroll(event: TouchEvent): void {
  const container = findScrollContainer(event.target as Element);
  const isLocked = container !== null && getComputedStyle(container).touchAction === 'none';
  if (isLocked && event.cancelable) event.preventDefault();
}
