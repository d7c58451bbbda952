import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Button } from '../../component/controls/Button';
import { ProgressBar } from '../../component/controls/ProgressBar';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { PdfProgress } from '../../types/pdf';
import { describeProgress } from '../../utils/pdf/documentTexts';

interface ExportProgressProps {
  progress: PdfProgress;
  onCancel: () => void;
}

export function ExportProgress({ progress, onCancel }: ExportProgressProps): ReactElement {
  const localization = useLocalization();
  const { translate } = localization;
  return (
    <View style={styles.progress}>
      <View style={styles.status}>
        <AppText variant="bodyMedium" style={styles.step}>
          {describeProgress(progress, localization)}
        </AppText>
        <AppText variant="secondary">{`${Math.round(progress.fraction * 100)} %`}</AppText>
      </View>
      <ProgressBar
        accessibilityLabel={translate('pdf.progress.label')}
        fraction={progress.fraction}
        color="text"
      />
      <Button variant="secondary" label={translate('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  step: { flex: 1 },
});
