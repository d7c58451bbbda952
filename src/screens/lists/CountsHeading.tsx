import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '../../component/controls/SectionHeading';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { CountCell } from './CountCell';

/** The column titles above a group of `CountsRow`. */
export function CountsHeading({ titles }: { titles: readonly string[] }): ReactElement {
  const { translate } = useLocalization();
  return (
    <View style={styles.heading}>
      <SectionHeading
        title={translate('lists.columns.cable')}
        trailing={titles.map((title) => (
          <CountCell key={title} text={title} variant="label" color="textSecondary" />
        ))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingRight: SPACING.lg } });
