/**
 * On iOS a trackpad pan reports the movement of the fingers. Gesture Handler's web build reports the
 * scroll offset, which runs the other way. This affects only scripts, not the browser's own scrolling.
 */
export function emulateTrackpadPan(): void {
  const invertDeltas = (event: WheelEvent): void => {
    const { deltaX, deltaY } = event;
    Object.defineProperties(event, { deltaX: { value: -deltaX }, deltaY: { value: -deltaY } });
  };
  window.addEventListener('wheel', invertDeltas, { capture: true, passive: true });
}
