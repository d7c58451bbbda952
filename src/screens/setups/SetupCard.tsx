import Cable from 'lucide-react-native/icons/cable';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SetupThumbnail } from '../../component/canvas/SetupThumbnail';
import { AppText } from '../../component/controls/AppText';
import { Card } from '../../component/controls/Card';
import { Icon } from '../../component/controls/Icon';
import { IconButton } from '../../component/controls/IconButton';
import { Touchable } from '../../component/controls/Touchable';
import { useMeasuredWidth } from '../../component/controls/useMeasuredWidth';
import { WarningCountChip } from '../../component/controls/WarningCountChip';
import { STATUS_ICONS } from '../../component/theme/icons';
import { createThemedStyles } from '../../component/theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../component/theme/tokens';
import { TEXT_STYLES } from '../../component/theme/typography';
import { selectCatalogue } from '../../store/core/selectors';
import { useAppState, useLocalization } from '../../store/core/storeContext';
import type { Localization } from '../../types/localization';
import { formatEditTime } from '../../utils/setups/formatEditTime';
import type { SetupListItem } from '../../utils/setups/listSetupsByLastEdit';

const DRAWING_HEIGHT = 128;

interface SetupCardProps {
  item: SetupListItem;
  onOpen: () => void;
  onOpenWarnings: () => void;
  onOpenMenu: () => void;
}

function describeContent(
  { summary, lastEditAt }: SetupListItem,
  localization: Localization,
): string {
  const { translate } = localization;
  const editTime = formatEditTime(new Date(lastEditAt), new Date(), localization);
  if (!summary) return editTime;
  if (summary === 'unreadable') return translate('setups.unreadable');
  return [
    translate('common.deviceCount', { count: summary.deviceCount }),
    translate('common.cableCount', { count: summary.cableCount }),
    editTime,
  ].join(' · ');
}

export function SetupCard({
  item,
  onOpen,
  onOpenWarnings,
  onOpenMenu,
}: SetupCardProps): ReactElement {
  const styles = useStyles();
  const localization = useLocalization();
  const { translate } = localization;
  const catalogue = useAppState(selectCatalogue);
  const [buttonsWidth = MIN_TOUCH_SIZE, handleButtonsLayout] = useMeasuredWidth();
  const { fontScale } = useWindowDimensions();
  // Centres the buttons on the first line of the name.
  const buttonsHeight = TEXT_STYLES.heading.lineHeight * fontScale + 2 * SPACING.md;
  const { name } = item.setup;
  const summary = item.summary === 'unreadable' ? undefined : item.summary;
  const description = describeContent(item, localization);
  const warnings = summary
    ? [translate('common.warningCount', { count: summary.warningCount })]
    : [];
  return (
    <Card style={styles.fill}>
      <Touchable
        accessibilityLabel={[name, description, ...warnings].join(', ')}
        onPress={onOpen}
        onLongPress={onOpenMenu}
        style={styles.fill}
      >
        <View style={styles.drawing}>
          {summary && summary.deviceCount > 0 ? (
            <SetupThumbnail thumbnail={summary.thumbnail} catalogue={catalogue} />
          ) : (
            <Icon
              icon={item.summary === 'unreadable' ? STATUS_ICONS.error : Cable}
              color={item.summary === 'unreadable' ? 'error' : 'textSecondary'}
              size={30}
            />
          )}
        </View>
        <View style={[styles.titleRow, { paddingRight: buttonsWidth + SPACING.md }]}>
          <AppText variant="heading" numberOfLines={3} style={styles.name}>
            {name}
          </AppText>
        </View>
        <AppText variant="secondary" style={styles.description}>
          {description}
        </AppText>
      </Touchable>
      <View onLayout={handleButtonsLayout} style={[styles.buttons, { minHeight: buttonsHeight }]}>
        {summary && summary.deviceCount + summary.cableCount > 0 && (
          <WarningCountChip
            warningCount={summary.warningCount}
            onPress={summary.warningCount > 0 ? onOpenWarnings : onOpen}
          />
        )}
        <IconButton
          icon={Ellipsis}
          color="textSecondary"
          accessibilityLabel={translate('setups.menu', { name })}
          onPress={onOpenMenu}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flexGrow: 1 },
  drawing: {
    height: DRAWING_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.canvas,
  },
  titleRow: {
    flexDirection: 'row',
    paddingTop: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  name: { flex: 1, marginBottom: 2 },
  description: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    position: 'absolute',
    top: DRAWING_HEIGHT,
    right: SPACING.xs,
  },
}));
