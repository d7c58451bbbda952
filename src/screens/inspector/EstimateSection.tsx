import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { SPACING } from '../../component/theme/tokens';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import type { LengthEstimate } from '../../types/length';
import { formatDecimal, formatLength, formatLengthTerms } from '../../utils/format/formatNumber';
import { MM_PER_M } from '../../utils/length/listRouteLegs';

/** Explains an estimate leg by leg, and leads to the locations that it depends on. */
export function EstimateSection({ estimate }: { estimate: LengthEstimate }): ReactElement {
  const store = useAppStore();
  const { slackPercent } = useSetupGraph();
  const localization = useLocalization();
  const { translate, language } = localization;
  const terms = [
    ...estimate.legs.map(({ kind, name, lengthMm }) => ({
      label: translate(`inspector.length.legs.${kind}`, { name }),
      lengthM: lengthMm / MM_PER_M,
    })),
    {
      label: translate('inspector.length.slack', {
        percent: formatDecimal(slackPercent, language),
      }),
      lengthM: estimate.slackM,
    },
  ];
  const termTexts = formatLengthTerms(
    terms.map(({ lengthM }) => lengthM),
    localization,
  );
  return (
    <RowGroup title={translate('inspector.length.route')}>
      <View style={styles.terms}>
        {terms.map(({ label }, index) => (
          <View key={index} style={styles.term}>
            <AppText color="textSecondary" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="mono">{termTexts[index]}</AppText>
          </View>
        ))}
        <View style={styles.term}>
          <AppText variant="bodyStrong" style={styles.label}>
            {translate('inspector.length.total')}
          </AppText>
          <AppText variant="monoStrong">{formatLength(estimate.lengthM, localization)}</AppText>
        </View>
      </View>
      {estimate.locations.map(({ id, name, isConfirmed }) => (
        <Row
          key={id}
          icon={MapPin}
          iconColor={isConfirmed ? undefined : 'warning'}
          title={name}
          subtitle={translate(
            isConfirmed ? 'inspector.length.editLocation' : 'inspector.length.unconfirmedLocation',
          )}
          onPress={() => openInspector(store, { kind: 'location', locationId: id })}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  terms: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  term: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md },
  label: { flex: 1 },
});
