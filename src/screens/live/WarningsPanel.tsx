import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../component/controls/Banner';
import { Button } from '../../component/controls/Button';
import { SectionHeading } from '../../component/controls/SectionHeading';
import { Sheet } from '../../component/controls/Sheet';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { selectIsReceiving, useLinkState } from '../../store/live/routerLinkContext';
import type { CabledPorts, LiveWarning } from '../../types/live';
import { isUnusedOutputsWarning, UnusedOutputsNote } from './UnusedOutputsNote';
import { WarningBanner } from './WarningBanner';

/** More than this would push the table off a phone's screen. */
const MAX_INLINE_WARNING_COUNT = 4;

/** Fewer warnings would leave the full-height sheet of a virtualised list half empty. */
const MIN_VIRTUALIZED_WARNING_COUNT = 10;

interface WarningsPanelProps {
  warnings: readonly LiveWarning[];
  ports: CabledPorts;
}

export function WarningsPanel({ warnings, ports }: WarningsPanelProps): ReactElement {
  const { translate } = useLocalization();
  const isReceiving = useLinkState(selectIsReceiving);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const urgentWarnings = warnings.filter((warning) => !isUnusedOutputsWarning(warning));
  const minorWarnings = warnings.filter(isUnusedOutputsWarning);
  const isVirtualized = urgentWarnings.length >= MIN_VIRTUALIZED_WARNING_COUNT;

  function renderWarning(warning: LiveWarning): ReactElement {
    return <WarningBanner key={warning.id} warning={warning} ports={ports} />;
  }

  return (
    <View style={styles.panel}>
      <SectionHeading title={translate('live.warning.title')} />
      <View style={styles.banners}>
        {warnings.length === 0 && (
          <Banner
            tone={isReceiving ? 'success' : 'neutral'}
            title={translate('live.warning.none')}
          />
        )}
        {urgentWarnings.slice(0, MAX_INLINE_WARNING_COUNT).map(renderWarning)}
        {urgentWarnings.length > MAX_INLINE_WARNING_COUNT && (
          <Button
            variant="secondary"
            size="compact"
            label={translate('live.warning.showAll', { count: urgentWarnings.length })}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {minorWarnings.length > 0 && <UnusedOutputsNote warnings={minorWarnings} ports={ports} />}
      </View>
      {isSheetOpen && (
        <Sheet
          hasList={isVirtualized}
          title={translate('common.warningCount', { count: urgentWarnings.length })}
          onClose={() => setIsSheetOpen(false)}
        >
          {isVirtualized ? (
            <FlashList
              data={urgentWarnings}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <View style={styles.listItem}>
                  <WarningBanner warning={item} ports={ports} />
                </View>
              )}
              maintainVisibleContentPosition={{ disabled: true }}
            />
          ) : (
            <View style={styles.banners}>{urgentWarnings.map(renderWarning)}</View>
          )}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: SPACING.sm },
  banners: { gap: SPACING.sm },
  listItem: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
