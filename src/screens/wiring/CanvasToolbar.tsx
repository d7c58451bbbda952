import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Maximize from 'lucide-react-native/icons/maximize';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { createFloatingSurfaceStyle } from '../../component/canvas/floatingSurface';
import { Button } from '../../component/controls/Button';
import { IconButton } from '../../component/controls/IconButton';
import { createThemedStyles } from '../../component/theme/theme';
import { RADIUS, SPACING } from '../../component/theme/tokens';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { arrangeDevices } from '../../store/devices/deviceCommands';
import type { RootNavigation } from '../../types/navigation';
import { useUndoToast } from '../workspace/useUndoToast';
import { FindSheet } from './FindSheet';
import { SignalFilterSheet } from './SignalFilterSheet';

/** A row below the drawing, or a column beside it where height is scarce. */
export const CanvasToolbar = memo(function CanvasToolbar({
  onFit,
}: {
  onFit: () => void;
}): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const navigation = useNavigation<RootNavigation>();
  const { translate } = useLocalization();
  const showUndoToast = useUndoToast();
  const isLow = useIsLowLayout();
  const [openSheet, setOpenSheet] = useState<'filter' | 'find'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const addButtonProps = {
    icon: Plus,
    accessibilityLabel: translate('wiring.addDevices'),
    onPress: () => navigation.navigate('DevicePicker'),
  };

  function arrangeWithUndo(): void {
    if (arrangeDevices(store).hasMovedDevices) showUndoToast(translate('wiring.arranged'));
  }

  return (
    <View
      role="toolbar"
      aria-label={translate('wiring.toolbar')}
      style={[styles.toolbar, isLow && styles.column]}
    >
      {isLow ? (
        <IconButton {...addButtonProps} variant="primary" />
      ) : (
        <Button
          {...addButtonProps}
          label={translate('wiring.device')}
          size="compact"
          style={styles.addButton}
        />
      )}
      <IconButton icon={Maximize} accessibilityLabel={translate('wiring.fit')} onPress={onFit} />
      <IconButton
        icon={Layers}
        accessibilityLabel={translate('wiring.filter.title')}
        onPress={() => setOpenSheet('filter')}
      />
      <IconButton
        icon={LayoutGrid}
        accessibilityLabel={translate('wiring.arrange')}
        onPress={arrangeWithUndo}
      />
      <IconButton
        icon={Search}
        accessibilityLabel={translate('wiring.find.open')}
        onPress={() => setOpenSheet('find')}
      />
      {openSheet === 'filter' && <SignalFilterSheet onClose={closeSheet} />}
      {openSheet === 'find' && <FindSheet onClose={closeSheet} />}
    </View>
  );
});

const useStyles = createThemedStyles((theme) => ({
  toolbar: {
    ...createFloatingSurfaceStyle(theme),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    padding: 6,
    borderRadius: RADIUS.pill,
  },
  column: { flexDirection: 'column', gap: 0, padding: SPACING.xs },
  addButton: { flexShrink: 1 },
}));
