import Share from 'lucide-react-native/icons/share';

import type { SheetAction } from '../../component/controls/ActionSheet';
import { useToast } from '../../component/controls/toastContext';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { shareSetup } from '../../store/files/setupFileCommands';
import type { Setup } from '../../types/records';

export function useShareSetupAction(setup: Setup): SheetAction {
  const store = useAppStore();
  const showToast = useToast();
  const { translate } = useLocalization();

  async function handleShare(): Promise<void> {
    const problem = await shareSetup(store, setup).catch(() => 'failed' as const);
    if (problem) showToast({ tone: 'error', message: translate(`files.share.${problem}`) });
  }

  return {
    label: translate('files.share.action'),
    icon: Share,
    onPress: () => void handleShare(),
  };
}
