import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import {
  SafeAreaInsetsContext,
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { Banner } from '../../component/controls/Banner';
import { ScreenOffsetContext } from '../../component/controls/Screen';
import { createThemedStyles } from '../../component/theme/theme';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';

/** Shows storage problems above `children`, which then need no top inset of their own. */
export function StorageBanners({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const { translate } = useLocalization();
  const hasSaveFailed = useAppState((state) => state.hasSaveFailed);
  const unreadableRecordCount = useAppState((state) => state.unreadableRecordCount);
  const [dismissedRecordCount, setDismissedRecordCount] = useState(0);
  const hasUnreadableRecords = unreadableRecordCount > dismissedRecordCount;
  const hasBanner = hasSaveFailed || hasUnreadableRecords;

  const [bannerHeight, setBannerHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const childInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );

  return (
    <>
      {hasBanner && (
        <SafeAreaView
          edges={['top', 'left', 'right']}
          style={styles.banners}
          onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}
        >
          {hasSaveFailed && (
            <Banner
              isPinned
              tone="error"
              title={translate('common.app.saveFailed')}
              message={translate('common.app.saveFailedHint')}
              action={{
                label: translate('common.retry'),
                onPress: () => void store.database.flushWrites(),
              }}
            />
          )}
          {hasUnreadableRecords && (
            <Banner
              isPinned
              tone="warning"
              title={translate('common.app.unreadable', { count: unreadableRecordCount })}
              message={translate('common.app.unreadableHint')}
              onDismiss={() => setDismissedRecordCount(unreadableRecordCount)}
            />
          )}
        </SafeAreaView>
      )}
      <SafeAreaInsetsContext value={childInsets}>
        <ScreenOffsetContext value={hasBanner ? bannerHeight : 0}>{children}</ScreenOffsetContext>
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banners: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    backgroundColor: colors.background,
  },
}));
