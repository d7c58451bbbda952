import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../component/controls/Banner';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { Violation } from '../../types/rules';
import { describeViolation } from '../../utils/rules/describeViolation';

export function ViolationBanners({
  violations,
}: {
  violations: readonly Violation[];
}): ReactElement {
  const localization = useLocalization();
  return (
    <View style={styles.banners}>
      {violations.map((violation) => {
        const { title, reason } = describeViolation(violation, localization);
        return (
          <Banner key={violation.ruleId} tone={violation.severity} title={title} message={reason} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { gap: SPACING.sm } });
