import { createContext, useContext } from 'react';

import type { StatusTone } from '../theme/icons';
import type { ButtonAction } from './Button';

export interface Toast {
  message: string;
  tone?: StatusTone;
  action?: ButtonAction;
}

/** Replaces the current toast. The returned function hides the new one if it is still shown. */
export type ShowToast = (toast: Toast) => () => void;

interface ToastViewportState {
  toast: Toast | undefined;
  hideToast: (toast: Toast) => void;
  activeViewportId: string | undefined;
  /** The viewport that registered last is active. Returns the function that unregisters it. */
  registerViewport: (viewportId: string) => () => void;
}

export const ShowToastContext = createContext<ShowToast | undefined>(undefined);
export const ToastViewportContext = createContext<ToastViewportState | undefined>(undefined);

export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

export function useToastViewportState(): ToastViewportState {
  const state = useContext(ToastViewportContext);
  if (!state) throw new Error('useToastViewportState requires a ToastProvider');
  return state;
}
