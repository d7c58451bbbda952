import { useState } from 'react';

import { useToast } from '../../component/controls/toastContext';
import { useLocalization } from '../../store/core/storeContext';
import type { UsageConflict } from '../../types/deviceEditor';

export interface UsageCheck {
  conflicts: readonly UsageConflict[];
  isBusy: boolean;
  /** Calls `onSuccess` when `command` reports no conflict. Ignored while another command runs. */
  runCommand: (command: () => Promise<UsageConflict[]>, onSuccess?: () => void) => void;
  clearConflicts: () => void;
}

/** Runs commands that read every setup and may be refused. `UsageConflictDialog` shows the refusal. */
export function useUsageCheck(): UsageCheck {
  const { translate } = useLocalization();
  const showToast = useToast();
  const [conflicts, setConflicts] = useState<readonly UsageConflict[]>([]);
  const [isBusy, setIsBusy] = useState(false);

  const runCommand: UsageCheck['runCommand'] = (command, onSuccess) => {
    if (isBusy) return;
    setIsBusy(true);
    command()
      .then((foundConflicts) => {
        setConflicts(foundConflicts);
        if (foundConflicts.length === 0) onSuccess?.();
      })
      .catch(() => showToast({ tone: 'error', message: translate('editor.usage.checkFailed') }))
      .finally(() => setIsBusy(false));
  };

  return { conflicts, isBusy, runCommand, clearConflicts: () => setConflicts([]) };
}
