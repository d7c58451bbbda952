import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Card } from '../../component/controls/Card';
import { Icon } from '../../component/controls/Icon';
import { Sheet } from '../../component/controls/Sheet';
import { Touchable } from '../../component/controls/Touchable';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { formatSocketName } from '../../utils/graph/socketNodes';
import { OriginList, type OriginListProps } from './OriginList';

/** Shows the traced socket, and opens the list of sockets in a sheet. */
export function OriginPicker({ direction, selectedNode, onSelect }: OriginListProps): ReactElement {
  const { translate } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const { dismissalProps, dismissSheet } = useSheetDismissal(() => setIsOpen(false));
  const label = translate(`signalPath.${direction}.origin`);
  const socketName = formatSocketName(selectedNode);
  return (
    <Card>
      <Touchable
        accessibilityLabel={`${label}: ${socketName}`}
        onPress={() => setIsOpen(true)}
        style={styles.field}
      >
        <View style={styles.texts}>
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="bodyStrong">{socketName}</AppText>
        </View>
        <Icon icon={ChevronDown} />
      </Touchable>
      {isOpen && (
        <Sheet
          {...dismissalProps}
          title={translate(`signalPath.${direction}.chooseOrigin`)}
          onClose={() => setIsOpen(false)}
          hasList
        >
          <OriginList
            direction={direction}
            selectedNode={selectedNode}
            onSelect={(node) => dismissSheet(() => onSelect(node))}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
