import Cable from 'lucide-react-native/icons/cable';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';

import { Row } from '../../component/controls/Row';
import { CATEGORY_ICONS } from '../../component/theme/icons';
import { useLocalization } from '../../store/core/storeContext';
import type { Selection } from '../../types/workspace';
import type { CanvasMatch } from '../../utils/canvas/searchCanvas';
import { localizeModel } from '../../utils/catalogue/localizeName';

interface FindResultRowProps {
  match: CanvasMatch;
  onSelect: (selection: Selection) => void;
}

export function FindResultRow({ match, onSelect }: FindResultRowProps): ReactElement {
  const { language } = useLocalization();
  if (match.kind === 'cable') {
    const { cable, from, to } = match.cable;
    return (
      <Row
        icon={Cable}
        title={[cable.cableNumber, cable.label].filter(Boolean).join(' · ')}
        subtitle={`${from.node.instance.name} → ${to.node.instance.name}`}
        onPress={() => onSelect({ kind: 'cable', cableId: cable.id })}
      />
    );
  }
  const { instance, device } = match.device;
  if (match.kind === 'socket') {
    const socketRef = { instanceId: instance.id, socketId: match.socket.id };
    return (
      <Row
        icon={CircleDot}
        title={match.socket.label}
        subtitle={instance.name}
        onPress={() => onSelect({ kind: 'socket', socketRef })}
      />
    );
  }
  return (
    <Row
      icon={CATEGORY_ICONS[device.category]}
      title={instance.name}
      subtitle={localizeModel(device, language)}
      onPress={() => onSelect({ kind: 'device', instanceId: instance.id })}
    />
  );
}
