import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { useIsLowLayout } from '../theme/useIsLowLayout';
import { useIsWideLayout } from '../theme/useIsWideLayout';
import { Button } from './Button';
import { CloseSheetButton } from './CloseSheetButton';

interface DialogButtonsProps extends Omit<ComponentProps<typeof Button>, 'style'> {
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

/** A dialog's confirm and cancel buttons. They are stacked only on an upright phone. */
export function DialogButtons({ cancelLabel, ...confirmProps }: DialogButtonsProps): ReactElement {
  const { t: translate } = useTranslation();
  const isWide = useIsWideLayout();
  const isRow = useIsLowLayout() || isWide;
  return (
    <View style={[styles.buttons, isRow && styles.row]}>
      <Button {...confirmProps} style={isRow && styles.rowButton} />
      <CloseSheetButton
        label={cancelLabel ?? translate('common.cancel')}
        variant="secondary"
        isDisabled={confirmProps.isBusy}
        style={isRow && styles.rowButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row-reverse' },
  rowButton: { flex: 1 },
});
