/** Exceeds the movement of an unsteady click. */
const MIN_DRAG_DISTANCE_PX = 10;

/**
 * On a device, a drag cancels the press that began it. A browser would click the dragged item once
 * the mouse button is released, which hides the reason for a refused drop.
 */
export function emulatePressCancellation(): void {
  let pressPoint = { x: 0, y: 0 };
  window.addEventListener('pointerdown', ({ x, y }) => (pressPoint = { x, y }), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const distancePx = Math.hypot(event.x - pressPoint.x, event.y - pressPoint.y);
      if (event.pointerType === 'mouse' && distancePx >= MIN_DRAG_DISTANCE_PX)
        event.stopPropagation();
    },
    { capture: true },
  );
}
