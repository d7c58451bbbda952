import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../component/controls/Chip';
import { useAnnouncement } from '../../component/controls/useAnnouncement';
import { SPACING } from '../../component/theme/tokens';
import { useAppStore } from '../../store/core/storeContext';
import { showView } from '../../store/core/workspaceCommands';
import { useLinkState } from '../../store/live/routerLinkContext';
import { useLinkAppearance } from './useLinkAppearance';

/** In a narrower window, the label would displace the setup's name. */
const MIN_LABELLED_WINDOW_WIDTH = 1000;

/** Keeps the state of the link in sight in every view, and leads to the Live view. */
export function HeaderLinkChip(): ReactElement | null {
  const store = useAppStore();
  const isIdle = useLinkState(({ status }) => status === 'idle');
  const appearance = useLinkAppearance();
  const { width } = useWindowDimensions();
  useAnnouncement(isIdle ? undefined : appearance.accessibilityLabel);
  if (isIdle) return null;
  return (
    <View style={styles.chip}>
      <Chip
        {...appearance}
        isLabelHidden={width < MIN_LABELLED_WINDOW_WIDTH}
        onPress={() => showView(store, 'live')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chip: { marginLeft: SPACING.xs } });
