import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';

import { type ShowToast, ShowToastContext, type Toast, ToastViewportContext } from './toastContext';
import { useAnnouncement } from './useAnnouncement';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast>();
  const [viewportIds, setViewportIds] = useState<readonly string[]>([]);

  const hideToast = useCallback((hiddenToast: Toast) => {
    setToast((currentToast) => (currentToast === hiddenToast ? undefined : currentToast));
  }, []);

  const showToast = useCallback<ShowToast>(
    (nextToast) => {
      setToast(nextToast);
      return () => hideToast(nextToast);
    },
    [hideToast],
  );

  const registerViewport = useCallback((viewportId: string) => {
    setViewportIds((ids) => [...ids, viewportId]);
    return () => setViewportIds((ids) => ids.filter((id) => id !== viewportId));
  }, []);

  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs =
      toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => hideToast(toast), durationMs);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  const viewportState = useMemo(
    () => ({ toast, hideToast, activeViewportId: viewportIds.at(-1), registerViewport }),
    [toast, hideToast, viewportIds, registerViewport],
  );

  return (
    <ShowToastContext value={showToast}>
      <ToastViewportContext value={viewportState}>{children}</ToastViewportContext>
    </ShowToastContext>
  );
}
