import type { ReactElement } from 'react';

import { CardSegment } from '../../component/controls/CardSegment';
import { Row } from '../../component/controls/Row';
import { SocketBadge } from '../../component/panel/SocketBadge';
import { createThemedStyles } from '../../component/theme/theme';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
import { useIsWideLayout } from '../../component/theme/useIsWideLayout';
import { useLocalization } from '../../store/core/storeContext';
import type { Socket } from '../../types/socket';
import { describeSocketCabling } from '../../utils/deviceText/describeSocketCabling';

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
  const position = `${direction} · ${side}`;
  const isLow = useIsLowLayout();
  const hasValueColumn = useIsWideLayout() && !isLow;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={isSelected && styles.selected}>
      <Row
        role="radio"
        accessibilityLabel={[socket.label, direction, cabling, side].join(', ')}
        isChecked={isSelected}
        leading={<SocketBadge socket={socket} />}
        title={socket.label}
        subtitle={hasValueColumn ? cabling : `${cabling}\n${position}`}
        value={hasValueColumn ? position : undefined}
        onPress={onPress}
      />
    </CardSegment>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selected: { backgroundColor: colors.raised },
}));
