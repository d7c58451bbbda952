import type { ReactElement } from 'react';

import { Card } from '../../component/controls/Card';
import { Chip } from '../../component/controls/Chip';
import { Row } from '../../component/controls/Row';
import { CATEGORY_ICONS } from '../../component/theme/icons';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import { localizeName } from '../../utils/catalogue/localizeName';
import { getSocketRef } from '../../utils/graph/socketNodes';
import type { CheckedTrace } from '../../utils/trace/checkTrace';
import { findTraceSignal } from '../../utils/trace/describeTrace';

export function RootCard({ trace }: { trace: CheckedTrace }): ReactElement {
  const store = useAppStore();
  const { translate, language } = useLocalization();
  const { node } = trace.root;
  const signal = findTraceSignal(useSetupGraph(), trace);
  const { label } = node.socket;
  return (
    <Card>
      <Row
        title={node.instance.name}
        subtitle={
          trace.hops.length > 0 ? label : translate('signalPath.noCable', { socket: label })
        }
        icon={CATEGORY_ICONS[node.device.category]}
        iconColor={signal?.family}
        trailing={signal && <Chip label={localizeName(signal, language)} tone={signal.family} />}
        onPress={() => openInspector(store, { kind: 'socket', socketRef: getSocketRef(node) })}
      />
    </Card>
  );
}
