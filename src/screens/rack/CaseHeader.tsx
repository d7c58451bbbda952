import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { IconButton } from '../../component/controls/IconButton';
import { PageTitle } from '../../component/rack/PageTitle';
import { SPACING } from '../../component/theme/tokens';
import { MAX_BAR_FONT_SCALE, TEXT_STYLES } from '../../component/theme/typography';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import { flipCase } from '../../store/rack/caseCommands';
import type { RackCase } from '../../types/records';
import { calculateCaseTotals } from '../../utils/rack/caseTotals';
import { describeMissingFigures, listTotalTexts } from '../../utils/rack/describeTotals';
import { ViewSideSwitch } from './ViewSideSwitch';

interface CaseHeaderProps {
  rackCase: RackCase;
  hasSideSwitch: boolean;
  /** Aligns the header with the sides of the case. */
  margin: number;
}

export const CaseHeader = memo(function CaseHeader({
  rackCase,
  hasSideSwitch,
  margin,
}: CaseHeaderProps): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const { translate } = localization;
  const isLow = useIsLowLayout();
  const totals = calculateCaseTotals(useSetupGraph(), rackCase);
  const [usedUnits, ...figures] = listTotalTexts(rackCase, totals, localization);
  return (
    <View style={[styles.header, { paddingHorizontal: margin }]}>
      <View style={styles.row}>
        <PageTitle
          name={rackCase.name}
          summary={
            rackCase.flipped ? `${usedUnits} · ${translate('rack.case.flipped')}` : usedUnits
          }
          onPress={() => openInspector(store, { kind: 'rackCase', caseId: rackCase.id })}
        />
        {hasSideSwitch && <ViewSideSwitch />}
        <IconButton
          icon={RefreshCw}
          variant={rackCase.flipped ? 'primary' : 'secondary'}
          accessibilityLabel={translate('rack.case.flip')}
          onPress={() => flipCase(store, rackCase.id)}
        />
      </View>
      {!isLow && (
        <View style={styles.figures}>
          {figures.length > 0 && (
            <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {figures.join(' · ')}
            </AppText>
          )}
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {describeMissingFigures(totals, localization)}
          </AppText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // The line keeps its height while empty, so that the case does not move with its first device.
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    minHeight: TEXT_STYLES.label.lineHeight,
  },
});
