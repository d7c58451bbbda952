import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../component/controls/Row';
import { FamilyDot } from '../../component/lists/FamilyDot';
import type { ColorName } from '../../component/theme/colors';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { RequirementRow } from '../../types/lists';
import { formatCableName } from '../../utils/lists/describeRows';
import { CountCell } from './CountCell';

interface CountsRowProps {
  row: RequirementRow;
  counts: readonly { value: number; color: ColorName }[];
  accessibilityLabel: string;
  onPress: () => void;
}

/** A cable type and length, with columns of figures. */
export function CountsRow({ row, counts, ...rowProps }: CountsRowProps): ReactElement {
  const localization = useLocalization();
  return (
    <Row
      {...rowProps}
      title={formatCableName(row, localization)}
      leading={<FamilyDot family={row.family} />}
      trailing={
        <View style={styles.counts}>
          {counts.map(({ value, color }, index) => (
            <CountCell key={index} text={String(value)} variant="monoStrong" color={color} />
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ counts: { flexDirection: 'row', gap: SPACING.sm } });
