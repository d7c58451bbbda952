import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';

import { Button } from '../../component/controls/Button';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { savePlannedRouting } from '../../store/live/liveCommands';
import { selectIsReceiving, useLinkState } from '../../store/live/routerLinkContext';
import type { DeviceInstance } from '../../types/records';
import { equalsPlannedRouting } from '../../utils/live/liveRows';
import { useUndoToast } from '../workspace/useUndoToast';

/** Shown only while `router` is being read, so an outdated table is never saved. */
export function SaveRoutingButton({ router }: { router: DeviceInstance }): ReactElement | null {
  const store = useAppStore();
  const { translate } = useLocalization();
  const showUndoToast = useUndoToast();
  const crosspoints = useLinkState((state) =>
    selectIsReceiving(state) && state.target?.instanceId === router.id
      ? state.snapshot?.crosspoints
      : undefined,
  );
  if (!crosspoints) return null;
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
