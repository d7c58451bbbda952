import type { Unsubscribe } from '../../types/services';

const listeners = new Set<() => void>();

/** `listener` runs when a press on any control begins, one render before the control's action. */
export function subscribeToPressIn(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function emitPressIn(): void {
  listeners.forEach((listener) => listener());
}
