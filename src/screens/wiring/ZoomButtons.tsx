import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createFloatingSurfaceStyle } from '../../component/canvas/floatingSurface';
import { IconButton } from '../../component/controls/IconButton';
import { createThemedStyles } from '../../component/theme/theme';
import { RADIUS, SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';

const ZOOM_FACTOR = 1.6;

export function ZoomButtons({ onZoom }: { onZoom: (factor: number) => void }): ReactElement {
  const styles = useStyles();
  const { translate } = useLocalization();
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={Plus}
        accessibilityLabel={translate('wiring.zoomIn')}
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
      <IconButton
        icon={Minus}
        accessibilityLabel={translate('wiring.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  buttons: {
    ...createFloatingSurfaceStyle(theme),
    position: 'absolute',
    top: SPACING.md,
    right: SPACING.md,
    borderRadius: RADIUS.pill,
  },
}));
