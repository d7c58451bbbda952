import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Button } from '../../component/controls/Button';
import { TintedView } from '../../component/controls/TintedView';
import { useAnnouncement } from '../../component/controls/useAnnouncement';
import { getToneColorName, type Tone } from '../../component/theme/colors';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { useLinkState, useRouterLink } from '../../store/live/routerLinkContext';
import type { LinkFailure } from '../../types/live';
import { useCurrentTime } from './useCurrentTime';

interface FailureNoticeProps {
  failure: LinkFailure;
  protocolName: string;
  tone: Tone;
}

/** The cause of a link failure, what to check, and the next attempt. */
export function FailureNotice({ failure, protocolName, tone }: FailureNoticeProps): ReactElement {
  const link = useRouterLink();
  const { translate } = useLocalization();
  const status = useLinkState((state) => state.status);
  const retryAt = useLinkState((state) => state.retryAt);
  const currentTime = useCurrentTime(retryAt);
  const isOffline = failure === 'offline';
  const title = translate(`live.failure.${failure}.title`, { protocol: protocolName });
  useAnnouncement(title);

  function describeRetry(): string {
    if (isOffline) return translate('live.link.retryWhenOnline');
    if (status === 'live') return translate('live.link.retrySoon');
    if (retryAt === undefined) return translate('live.link.retrying');
    const seconds = Math.max(1, Math.round((retryAt - currentTime) / 1000));
    return translate('live.link.retryIn', { seconds });
  }

  return (
    <TintedView tone={tone} style={styles.notice}>
      <View role="alert" style={styles.cause}>
        <AppText variant="bodyMedium">{title}</AppText>
        <AppText variant="secondary">{translate(`live.failure.${failure}.hint`)}</AppText>
      </View>
      <View style={styles.retryRow}>
        <AppText variant="label" color={getToneColorName(tone)} style={styles.retryText}>
          {describeRetry()}
        </AppText>
        <Button
          variant="plain"
          size="compact"
          label={translate(isOffline ? 'live.link.retryOffline' : 'live.link.retryNow')}
          onPress={() => (isOffline ? link.reconnectWhileOffline() : link.reconnect())}
          style={styles.retryButton}
        />
      </View>
    </TintedView>
  );
}

const styles = StyleSheet.create({
  notice: { paddingLeft: SPACING.lg, paddingTop: SPACING.md },
  cause: { paddingRight: SPACING.lg },
  retryRow: { flexDirection: 'row', alignItems: 'center' },
  retryText: { flex: 1, paddingVertical: SPACING.sm },
  retryButton: { maxWidth: '60%' },
});
