import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getToneColorName, type Tone } from '../theme/colors';
import type { IconComponent } from '../theme/icons';
import { RADIUS, SPACING } from '../theme/tokens';
import { useIsLowLayout } from '../theme/useIsLowLayout';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { TintedView } from './TintedView';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  /** A drawing to show instead of `icon`. */
  illustration?: ReactNode;
  tone?: Tone;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  children?: ReactNode;
}

/** Fills its parent, and scrolls where that is too short. A low window omits the picture. */
export function EmptyState({
  title,
  message,
  icon,
  illustration,
  tone = 'neutral',
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  const isLow = useIsLowLayout();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, isLow && styles.lowContainer]}
    >
      {!isLow && illustration}
      {!isLow && icon && (
        <TintedView tone={tone} style={styles.iconTile}>
          <Icon icon={icon} color={getToneColorName(tone)} size={30} />
        </TintedView>
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="headline" style={styles.centered}>
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" style={styles.centered}>
            {message}
          </AppText>
        ) : null}
      </View>
      {(action ?? secondaryAction) && (
        <View style={[styles.actions, isLow && styles.actionRow]}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="secondary" />}
        </View>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  lowContainer: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  iconTile: { padding: 18, borderRadius: RADIUS.sheet },
  texts: { width: '100%', maxWidth: 360, gap: SPACING.sm },
  centered: { textAlign: 'center' },
  actions: { minWidth: 220, maxWidth: '100%', gap: SPACING.sm, paddingTop: SPACING.sm },
});
