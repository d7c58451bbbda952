function isScrollable(element: Element): boolean {
  const { overflowX, overflowY } = getComputedStyle(element);
  return overflowX === 'auto' || overflowY === 'auto';
}

function findScrollView(element: Element | null): Element | null {
  return !element || isScrollable(element) ? element : findScrollView(element.parentElement);
}

/**
 * On a phone, `scrollEnabled={false}` also applies to a finger that is already down. A browser
 * would start scrolling regardless, and so cancel a drag that began with a long press.
 */
export function emulateScrollLock(): void {
  let touchedScrollView: Element | null = null;
  document.addEventListener('touchstart', ({ target }) => {
    touchedScrollView = findScrollView(target as Element);
  });
  document.addEventListener(
    'touchmove',
    (event) => {
      const isLocked = touchedScrollView !== null && !isScrollable(touchedScrollView);
      if (isLocked && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}
