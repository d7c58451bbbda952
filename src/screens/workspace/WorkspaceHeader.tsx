import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { IconButton } from '../../component/controls/IconButton';
import { createThemedStyles } from '../../component/theme/theme';
import { SCREEN_MARGIN, SPACING } from '../../component/theme/tokens';
import { MAX_BAR_FONT_SCALE } from '../../component/theme/typography';
import { useIsWideLayout } from '../../component/theme/useIsWideLayout';
import { redoEdit, undoEdit } from '../../store/core/commitChanges';
import {
  useAppState,
  useAppStore,
  useLocalization,
  useSetupGraph,
} from '../../store/core/storeContext';
import { HeaderLinkChip } from '../live/HeaderLinkChip';
import { ProblemsChip } from './ProblemsChip';
import { ViewSwitch } from './ViewSwitch';
import { WorkspaceMenu } from './WorkspaceMenu';

export function WorkspaceHeader(): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const navigation = useNavigation();
  const { translate } = useLocalization();
  const { setup } = useSetupGraph();
  const isWide = useIsWideLayout();
  const canUndo = useAppState((state) => state.undoStack.length > 0);
  const canRedo = useAppState((state) => state.redoStack.length > 0);
  return (
    <View style={styles.header}>
      <View style={[styles.row, isWide && styles.wideRow]}>
        <View style={[styles.titleGroup, isWide && styles.wideTitleGroup]}>
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel={translate('common.back')}
            onPress={navigation.goBack}
          />
          <AppText
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {setup.name}
          </AppText>
          <ProblemsChip />
          <HeaderLinkChip />
        </View>
        {isWide && <ViewSwitch style={styles.inlineSwitch} />}
        <View style={[styles.buttons, isWide && styles.wideButtons]}>
          <IconButton
            icon={Undo2}
            accessibilityLabel={translate('common.undo')}
            isDisabled={!canUndo}
            onPress={() => undoEdit(store)}
          />
          <IconButton
            icon={Redo2}
            accessibilityLabel={translate('common.redo')}
            isDisabled={!canRedo}
            onPress={() => redoEdit(store)}
          />
          <WorkspaceMenu />
        </View>
      </View>
      {!isWide && <ViewSwitch style={styles.stackedSwitch} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 52,
    paddingRight: SPACING.xs,
  },
  wideRow: { gap: SPACING.md, minHeight: 60, paddingLeft: SPACING.sm, paddingRight: SPACING.sm },
  titleGroup: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1, marginRight: SPACING.sm },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end' },
  // Equal bases centre the switch. Yoga would add a `minWidth` to the title's share.
  wideTitleGroup: { flexBasis: 250, flexShrink: 0 },
  wideButtons: { flexBasis: 250, flexGrow: 1, flexShrink: 1 },
  inlineSwitch: { width: '44%', maxWidth: 480 },
  stackedSwitch: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
}));
