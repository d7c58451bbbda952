import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Chip } from '../../component/controls/Chip';
import { Touchable } from '../../component/controls/Touchable';
import { SPACING } from '../../component/theme/tokens';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import type { Cable } from '../../types/records';
import { findSocketNode, formatSocketName, getFarSocketRef } from '../../utils/graph/socketNodes';
import { ConnectSheet } from './ConnectSheet';

interface CableEndRowProps {
  cable: Cable;
  end: 'from' | 'to';
}

export function CableEndRow({ cable, end }: CableEndRowProps): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const { translate } = useLocalization();
  const [isMoving, setIsMoving] = useState(false);
  const socketRef = end === 'from' ? cable.fromSocketRef : cable.toSocketRef;
  const node = findSocketNode(graph, socketRef);
  const farNode = findSocketNode(graph, getFarSocketRef(cable, socketRef));
  const caption = translate(`inspector.cable.${end}`);
  const name = node ? formatSocketName(node) : translate('inspector.cable.missingSocket');
  const texts = (
    <>
      <AppText variant="secondary">{caption}</AppText>
      <AppText variant="bodyStrong" color={node ? 'text' : 'error'}>
        {name}
      </AppText>
    </>
  );
  return (
    <View style={styles.row}>
      {node ? (
        <Touchable
          accessibilityLabel={`${caption} ${name}`}
          onPress={() => openInspector(store, { kind: 'socket', socketRef })}
          style={styles.texts}
        >
          {texts}
        </Touchable>
      ) : (
        <View style={styles.texts}>{texts}</View>
      )}
      {farNode && (
        <Chip
          label={translate('inspector.cable.move')}
          accessibilityLabel={translate('inspector.cable.moveEnd', { name })}
          onPress={() => setIsMoving(true)}
        />
      )}
      {isMoving && farNode && (
        <ConnectSheet originNode={farNode} movedCable={cable} onClose={() => setIsMoving(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  texts: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
