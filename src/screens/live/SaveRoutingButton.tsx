import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';

import { Button } from '../../component/controls/Button';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { savePlannedRouting } from '../../store/live/liveCommands';
import type { DeviceInstance } from '../../types/records';
import type { Crosspoints } from '../../types/router';
import { equalsPlannedRouting } from '../../utils/live/liveRows';
import { useUndoToast } from '../workspace/useUndoToast';

interface SaveRoutingButtonProps {
  router: DeviceInstance;
  /** Must be current, so that an outdated table is never saved. */
  crosspoints: Crosspoints;
}

export function SaveRoutingButton({ router, crosspoints }: SaveRoutingButtonProps): ReactElement {
  const store = useAppStore();
  const { translate } = useLocalization();
  const showUndoToast = useUndoToast();
  return (
    <Button
      variant="secondary"
      icon={Bookmark}
      label={translate('live.planned.save')}
      isDisabled={equalsPlannedRouting(router, crosspoints)}
      onPress={() => {
        savePlannedRouting(store, router.id, crosspoints);
        showUndoToast(translate('live.planned.saved'));
      }}
    />
  );
}
