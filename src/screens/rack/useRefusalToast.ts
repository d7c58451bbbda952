import { useToast } from '../../component/controls/toastContext';
import { useLocalization } from '../../store/core/storeContext';
import type { RackConflict } from '../../types/rack';
import { describeRefusal } from '../../utils/rack/describeIssue';

/** Returns a function that takes a command's result, and names the conflict if there is one. */
export function useRefusalToast(): (conflict: RackConflict | undefined) => void {
  const showToast = useToast();
  const localization = useLocalization();
  return (conflict) => {
    if (conflict)
      showToast({ tone: 'error', message: describeRefusal(conflict, localization).title });
  };
}
