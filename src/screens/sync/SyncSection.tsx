import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';

import { ActionRow } from '../../component/controls/ActionRow';
import { ConfirmDialog } from '../../component/controls/ConfirmDialog';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { useToast } from '../../component/controls/toastContext';
import { useLocalization } from '../../store/core/storeContext';
import type { SyncController } from '../../store/sync/SyncController';
import { useSyncController, useSyncState } from '../../store/sync/syncHooks';
import type { SyncState } from '../../types/sync';
import { formatEditTime } from '../../utils/setups/formatEditTime';
import { type SyncStatus, SyncStatusRow } from './SyncStatusRow';

function selectStatus({ problem, isSyncing, pendingCount, lastSyncedAt }: SyncState): SyncStatus {
  if (problem) return problem;
  // A routine poll does not change the text.
  if (pendingCount === 0 && lastSyncedAt !== undefined) return 'synced';
  return isSyncing ? 'syncing' : 'pending';
}

export function SyncSection(): ReactElement {
  const controller = useSyncController();
  const showToast = useToast();
  const localization = useLocalization();
  const { translate } = localization;
  const status = useSyncState(selectStatus);
  const { isSyncing, detail, pendingCount, lastSyncedAt } = useSyncState((state) => state);
  const [isConfirming, setIsConfirming] = useState(false);

  /** A repeated failure changes nothing on the screen, so a toast confirms the attempt. */
  async function handleSync(syncController: SyncController): Promise<void> {
    await syncController.syncNow();
    const { problem } = syncController.stateStore.getState();
    if (problem === status)
      showToast({ tone: 'warning', message: translate('sync.stillNotSynced') });
  }

  if (!controller) {
    return (
      <RowGroup title={translate('sync.storageTitle')}>
        <SyncStatusRow status="localOnly" />
      </RowGroup>
    );
  }

  const isConsentRequired = status === 'accountChanged' || status === 'userDeletedZone';
  const lastSyncText =
    lastSyncedAt === undefined
      ? translate('sync.never')
      : formatEditTime(new Date(lastSyncedAt), new Date(), localization);
  return (
    <>
      <RowGroup title={translate('sync.title')}>
        <SyncStatusRow status={status} detail={status === 'unavailable' ? detail : undefined} />
        <Row title={translate('sync.lastSync')} value={lastSyncText} />
        {pendingCount > 0 && (
          <Row
            title={translate('sync.pending')}
            value={translate('sync.changeCount', { count: pendingCount })}
          />
        )}
        {isConsentRequired ? (
          <ActionRow
            icon={CloudUpload}
            title={translate('sync.resume')}
            isBusy={isSyncing}
            onPress={() => setIsConfirming(true)}
          />
        ) : (
          <ActionRow
            icon={RefreshCw}
            title={translate('sync.syncNow')}
            isBusy={isSyncing}
            onPress={() => void handleSync(controller)}
          />
        )}
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title={translate('sync.consentTitle')}
          message={translate('sync.consentMessage')}
          confirmLabel={translate('sync.consentAction')}
          onConfirm={() => void controller.confirmUpload()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
