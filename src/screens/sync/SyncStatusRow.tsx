import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Icon } from '../../component/controls/Icon';
import { TechnicalDetails } from '../../component/controls/TechnicalDetails';
import { TintedView } from '../../component/controls/TintedView';
import { getToneColorName, type Tone } from '../../component/theme/colors';
import type { IconComponent } from '../../component/theme/icons';
import { RADIUS, SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { SyncProblem } from '../../types/sync';

export type SyncStatus = SyncProblem | 'synced' | 'syncing' | 'pending' | 'localOnly';

const APPEARANCES: Record<SyncStatus, { icon: IconComponent; tone: Tone }> = {
  synced: { icon: CloudCheck, tone: 'success' },
  syncing: { icon: RefreshCw, tone: 'neutral' },
  pending: { icon: CloudUpload, tone: 'neutral' },
  localOnly: { icon: TabletSmartphone, tone: 'neutral' },
  offline: { icon: WifiOff, tone: 'warning' },
  slow: { icon: Hourglass, tone: 'warning' },
  unavailable: { icon: CloudAlert, tone: 'warning' },
  noAccount: { icon: CloudOff, tone: 'warning' },
  restricted: { icon: Lock, tone: 'warning' },
  quotaExceeded: { icon: CloudAlert, tone: 'warning' },
  accountChanged: { icon: Users, tone: 'warning' },
  userDeletedZone: { icon: CloudOff, tone: 'warning' },
  localStorage: { icon: HardDrive, tone: 'error' },
};

interface SyncStatusRowProps {
  status: SyncStatus;
  /** The technical cause. */
  detail?: string;
}

export function SyncStatusRow({ status, detail }: SyncStatusRowProps): ReactElement {
  const { translate } = useLocalization();
  const { icon, tone } = APPEARANCES[status];
  return (
    <View style={styles.row}>
      <TintedView tone={tone} style={styles.iconTile}>
        <Icon icon={icon} color={getToneColorName(tone)} size={22} />
      </TintedView>
      <View style={styles.content}>
        <View accessible style={styles.texts}>
          <AppText variant="bodyStrong">{translate(`sync.status.${status}.title`)}</AppText>
          <AppText variant="secondary">{translate(`sync.status.${status}.message`)}</AppText>
        </View>
        {detail ? <TechnicalDetails text={detail} style={styles.detail} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.lg },
  iconTile: { padding: 10, borderRadius: RADIUS.control },
  content: { flex: 1 },
  texts: { gap: 2 },
  detail: { alignItems: 'flex-start', marginBottom: -SPACING.xs },
});
