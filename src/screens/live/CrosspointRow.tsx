import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Icon } from '../../component/controls/Icon';
import { Touchable } from '../../component/controls/Touchable';
import { useIsRecent } from '../../component/controls/useIsRecent';
import { applyOpacity } from '../../component/theme/colors';
import { STATUS_ICONS } from '../../component/theme/icons';
import { createThemedStyles } from '../../component/theme/theme';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { CabledPorts, LiveRow } from '../../types/live';
import { describePort, describeSource, listRowFlags } from '../../utils/live/describeComparison';

const HIGHLIGHT_DURATION_MS = 3000;

/** The fields of the row are separate props, so an update renders only the rows that it changes. */
interface CrosspointRowProps extends LiveRow {
  ports: CabledPorts;
  changedAt: number | undefined;
  /** Set while the row may be out of date, which greys it. */
  ageText: string | undefined;
  isSelected: boolean;
  onPress: (row: LiveRow) => void;
}

export const CrosspointRow = memo(function CrosspointRow({
  ports,
  changedAt,
  ageText,
  isSelected,
  onPress,
  ...row
}: CrosspointRowProps): ReactElement {
  const styles = useStyles();
  const localization = useLocalization();
  const { translate } = localization;
  const hasJustChanged = useIsRecent(changedAt, HIGHLIGHT_DURATION_MS);
  const isOutdated = ageText !== undefined;
  const textColor = isOutdated ? 'textSecondary' : 'text';
  const outputNumber = row.outputIndex + 1;
  const destination = describePort(ports, 'output', row.outputIndex, localization);
  const source = describeSource(ports, row, localization);
  const flags = listRowFlags(ports, row, localization);
  const labelParts = [
    translate('live.row.label', { number: outputNumber, destination, source }),
    ...flags,
    hasJustChanged && translate('live.row.changed'),
    ageText,
  ];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onPress(row)}
      style={[
        styles.row,
        isOutdated && styles.outdated,
        isSelected && styles.selected,
        hasJustChanged && styles.changed,
      ]}
    >
      {hasJustChanged && <View style={styles.changeMarker} />}
      <AppText variant="mono" color="textSecondary" style={styles.number}>
        {outputNumber}
      </AppText>
      <View style={styles.texts}>
        <View style={styles.route}>
          <AppText
            variant="bodyStrong"
            color={textColor}
            style={styles.routeEnd}
          >{`${destination} `}</AppText>
          <AppText color={textColor} style={styles.routeEnd}>
            <AppText color="textSecondary">{'← '}</AppText>
            {source}
          </AppText>
        </View>
        {flags.map((flag) => (
          <AppText key={flag} variant="secondary" color={isOutdated ? 'textSecondary' : 'warning'}>
            {flag}
          </AppText>
        ))}
      </View>
      {isOutdated ? (
        <AppText variant="caption" color="textSecondary">
          {ageText}
        </AppText>
      ) : (
        <Icon
          icon={flags.length > 0 ? STATUS_ICONS.warning : Check}
          color={flags.length > 0 ? 'warning' : 'success'}
          size={18}
        />
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors, tintOpacity }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  outdated: { backgroundColor: colors.background },
  selected: { backgroundColor: colors.raised },
  changed: { backgroundColor: applyOpacity(colors.video, tintOpacity) },
  changeMarker: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    width: SPACING.xs,
    backgroundColor: colors.video,
  },
  number: { minWidth: SPACING.xl },
  texts: { flex: 1 },
  // The source moves to the next line as a whole.
  route: { flexDirection: 'row', flexWrap: 'wrap' },
  routeEnd: { maxWidth: '100%' },
}));
