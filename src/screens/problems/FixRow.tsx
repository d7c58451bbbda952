import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Cable from 'lucide-react-native/icons/cable';
import Check from 'lucide-react-native/icons/check';
import Gauge from 'lucide-react-native/icons/gauge';
import Plug from 'lucide-react-native/icons/plug';
import type { ReactElement } from 'react';

import { Row } from '../../component/controls/Row';
import type { IconComponent } from '../../component/theme/icons';
import { commitChanges } from '../../store/core/commitChanges';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import type { Fix } from '../../types/fixes';
import { describeFix } from '../../utils/fixes/describeFix';
import { useUndoToast } from '../workspace/useUndoToast';

const FIX_ICONS: Record<Fix['kind'], IconComponent> = {
  capDeviceRate: Gauge,
  capSetupRate: Gauge,
  changeCableType: Cable,
  moveCable: Plug,
  insertConverter: ArrowRightLeft,
  connectAnyway: Check,
  keepAnyway: Check,
};

interface FixRowProps {
  fix: Fix;
  onApplied?: () => void;
}

/** Applies `fix` as one undo step. */
export function FixRow({ fix, onApplied }: FixRowProps): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const showUndoToast = useUndoToast();
  const { title, detail } = describeFix(fix, localization);

  function applyFix(): void {
    commitChanges(store, fix.changes);
    onApplied?.();
    showUndoToast(localization.translate(`problems.applied.${fix.kind}`));
  }

  return (
    <Row
      title={title}
      subtitle={detail}
      icon={FIX_ICONS[fix.kind]}
      iconColor="text"
      hasChevron={false}
      onPress={applyFix}
    />
  );
}
