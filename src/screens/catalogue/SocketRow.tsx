import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { CardSegment } from '../../component/controls/CardSegment';
import { Row } from '../../component/controls/Row';
import { DIRECTION_ICONS } from '../../component/theme/icons';
import { createThemedStyles } from '../../component/theme/theme';
import { useLocalization } from '../../store/core/storeContext';
import type { Socket } from '../../types/socket';
import { describeSocketCabling } from '../../utils/deviceText/describeSocketCabling';
import { getSocketFamily } from '../../utils/graph/socketSignals';

interface SocketRowProps {
  socket: Socket;
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function SocketRow({
  socket,
  isFirst,
  isLast,
  isSelected,
  onPress,
}: SocketRowProps): ReactElement {
  const styles = useStyles();
  const localization = useLocalization();
  const cabling = describeSocketCabling(socket, localization);
  const direction = localization.translate(`common.direction.${socket.direction}`);
  const side = localization.translate(`common.panelSide.${socket.panel}`);
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={isSelected && styles.selected}>
      <Row
        role="radio"
        accessibilityLabel={[socket.label, direction, cabling, side].join(', ')}
        isChecked={isSelected}
        icon={DIRECTION_ICONS[socket.direction]}
        iconColor={getSocketFamily(socket)}
        title={socket.label}
        subtitle={cabling}
        onPress={onPress}
        trailing={
          <View style={styles.position}>
            <AppText variant="secondary" color="text">
              {direction}
            </AppText>
            <AppText variant="secondary">{side}</AppText>
          </View>
        }
      />
    </CardSegment>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selected: { backgroundColor: colors.raised },
  position: { alignItems: 'flex-end' },
}));
