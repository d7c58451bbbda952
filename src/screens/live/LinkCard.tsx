import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Unplug from 'lucide-react-native/icons/unplug';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Button } from '../../component/controls/Button';
import { Card } from '../../component/controls/Card';
import { Chip } from '../../component/controls/Chip';
import { Divider } from '../../component/controls/Divider';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { useLinkState, useRouterLink } from '../../store/live/routerLinkContext';
import type { DeviceInstance } from '../../types/records';
import type { RouterEndpoint } from '../../types/router';
import { FailureNotice } from './FailureNotice';
import { PlannedRoutingSheet } from './PlannedRoutingSheet';
import { useDataAge } from './useDataAge';
import { useLinkAppearance } from './useLinkAppearance';

interface LinkCardProps {
  router: DeviceInstance;
  endpoint: RouterEndpoint;
}

export const LinkCard = memo(function LinkCard({ router, endpoint }: LinkCardProps): ReactElement {
  const link = useRouterLink();
  const { translate } = useLocalization();
  const appearance = useLinkAppearance();
  const failure = useLinkState((state) => state.failure);
  const hasSnapshot = useLinkState(({ snapshot }) => snapshot !== undefined);
  const modelName = useLinkState(({ snapshot }) => snapshot?.routerInfo.modelName);
  const ageText = useDataAge();
  const [isPlanOpen, setIsPlanOpen] = useState(false);
  const protocolName = translate(`live.protocol.${endpoint.protocol}`);
  const details = [`${endpoint.host}:${endpoint.port}`, translate('live.link.readOnly'), ageText];

  return (
    <Card style={hasSnapshot ? styles.aboveTable : styles.standalone}>
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {router.name}
          </AppText>
          <Chip {...appearance} />
        </View>
        <AppText variant="secondary" numberOfLines={2}>
          {modelName || protocolName}
        </AppText>
        <AppText variant="secondary">{details.filter(Boolean).join(' · ')}</AppText>
      </View>
      {failure && (
        <FailureNotice failure={failure} protocolName={protocolName} tone={appearance.tone} />
      )}
      <Divider />
      <View style={styles.actions}>
        {hasSnapshot && (
          <Button
            variant="plain"
            size="compact"
            icon={ListChecks}
            label={translate('live.planned.title')}
            onPress={() => setIsPlanOpen(true)}
            style={styles.action}
          />
        )}
        <Button
          variant="plain"
          size="compact"
          icon={hasSnapshot ? Unplug : Pencil}
          label={translate(hasSnapshot ? 'live.link.disconnect' : 'live.link.edit')}
          onPress={() => link.disconnect()}
          style={styles.action}
        />
      </View>
      {isPlanOpen && <PlannedRoutingSheet router={router} onClose={() => setIsPlanOpen(false)} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  // The two parents have different top paddings, and the card must not move between them.
  aboveTable: { marginTop: SPACING.sm },
  standalone: { marginTop: SPACING.xs },
  summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1, borderRadius: 0 },
});
