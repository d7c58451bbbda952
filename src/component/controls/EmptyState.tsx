import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getToneColorName, type Tone } from '../theme/colors';
import type { IconComponent } from '../theme/icons';
import { RADIUS, SPACING } from '../theme/tokens';
import { useIsLowLayout } from '../theme/useIsLowLayout';
import { useIsWideLayout } from '../theme/useIsWideLayout';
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

/** Fills its parent, and scrolls where that is too short. A low window omits the icon. */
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
  const isWide = useIsWideLayout();
  const hasSidePicture = isLow && isWide && illustration !== undefined;
  const actionStyle = isLow && styles.rowAction;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, isLow && styles.lowContainer]}
    >
      {(!isLow || hasSidePicture) && illustration}
      {!isLow && icon && (
        <TintedView tone={tone} style={styles.iconTile}>
          <Icon icon={icon} color={getToneColorName(tone)} size={30} />
        </TintedView>
      )}
      <View style={[styles.content, isLow && styles.lowContent]}>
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
            {action && <Button {...action} style={actionStyle} />}
            {secondaryAction && (
              <Button {...secondaryAction} variant="secondary" style={actionStyle} />
            )}
          </View>
        )}
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  lowContainer: { flexDirection: 'row', paddingTop: SPACING.sm, paddingBottom: SPACING.sm },
  iconTile: { padding: 18, borderRadius: RADIUS.sheet },
  content: { width: '100%', maxWidth: 360, alignItems: 'center', gap: SPACING.lg },
  lowContent: { flexShrink: 1, maxWidth: 420, gap: SPACING.sm },
  texts: { width: '100%', gap: SPACING.sm },
  centered: { textAlign: 'center' },
  actions: { minWidth: 220, maxWidth: '100%', gap: SPACING.sm, paddingTop: SPACING.sm },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  rowAction: { minWidth: 160 },
});
