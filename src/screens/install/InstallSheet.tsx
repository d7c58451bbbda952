import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Button } from '../../component/controls/Button';
import { Chip } from '../../component/controls/Chip';
import { FieldPair } from '../../component/controls/FieldPair';
import { IconButton } from '../../component/controls/IconButton';
import { Sheet } from '../../component/controls/Sheet';
import { useIsRecent } from '../../component/controls/useIsRecent';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { SPACING } from '../../component/theme/tokens';
import { useIsLowLayout } from '../../component/theme/useIsLowLayout';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { setCableInstalled } from '../../store/lists/setCableInstalled';
import type { Cable } from '../../types/records';
import { formatPatchCableName } from '../../utils/lists/describeRows';
import type { InstallSequence } from '../../utils/lists/installation';
import { createPatchRow } from '../../utils/lists/listPatchRows';
import { PatchStatusLine } from '../lists/PatchStatusLine';
import { CableEndCard } from './CableEndCard';

/** A second tap within this time would tick off a cable that the installer has not seen. */
const DOUBLE_TAP_GUARD_MS = 400;

interface InstallSheetProps {
  /** Fixed while the sheet is open, so that ticking a cable off does not move the others. */
  sequence: InstallSequence;
  onClose: () => void;
}

/** Steps through cables, showing where both ends plug in. Every control is at the bottom edge. */
export function InstallSheet({ sequence, onClose }: InstallSheetProps): ReactElement | null {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const { dismissalProps, dismissSheet } = useSheetDismissal(onClose);
  const EndsLayout = useIsLowLayout() ? FieldPair : Fragment;
  const [sequenceIndex, setSequenceIndex] = useState(sequence.startIndex);
  const [confirmedAt, setConfirmedAt] = useState<number>();
  const hasJustConfirmed = useIsRecent(confirmedAt, DOUBLE_TAP_GUARD_MS);

  // A sync may delete cables while the sheet is open.
  const findCables = (ids: readonly string[]): Cable[] =>
    ids.flatMap((id) => graph.cables.get(id) ?? []);
  const cables = findCables(sequence.cableIds);
  const earlierCables = findCables(sequence.cableIds.slice(0, sequenceIndex));
  const index = Math.min(earlierCables.length, cables.length - 1);
  const cable = cables[index];
  if (!cable) return null;
  const row = createPatchRow(graph, cable);
  const isLast = index === cables.length - 1;

  function showCableAt(cableIndex: number): void {
    setSequenceIndex(sequence.cableIds.findIndex((id) => id === cables[cableIndex]?.id));
  }

  function showNextCable(): void {
    if (isLast) dismissSheet();
    else showCableAt(index + 1);
  }

  function confirmCable(): void {
    setCableInstalled(store, row.id, true);
    setConfirmedAt(Date.now());
    showNextCable();
  }

  const footer = (
    <View style={styles.buttons}>
      <IconButton
        variant="secondary"
        icon={ChevronLeft}
        accessibilityLabel={translate('install.previous')}
        isDisabled={index === 0}
        onPress={() => showCableAt(index - 1)}
      />
      {cable.isInstalled ? (
        <Button
          variant="secondary"
          label={translate('install.untick')}
          onPress={() => setCableInstalled(store, row.id, false)}
          isDisabled={hasJustConfirmed}
          style={styles.mainButton}
        />
      ) : (
        <Button
          icon={Check}
          label={translate('install.pluggedIn')}
          onPress={confirmCable}
          isDisabled={hasJustConfirmed}
          style={styles.mainButton}
        />
      )}
      <Button
        variant={cable.isInstalled ? 'primary' : 'secondary'}
        label={translate(isLast ? 'common.done' : 'install.next')}
        onPress={showNextCable}
        style={styles.nextButton}
      />
    </View>
  );
  const step = translate('lists.fraction', { part: index + 1, total: cables.length });
  return (
    <Sheet
      {...dismissalProps}
      title={cable.cableNumber}
      titleVariant="monoHeadline"
      subtitle={[step, formatPatchCableName(row, localization), cable.label]
        .filter(Boolean)
        .join(' · ')}
      headerAccessory={
        cable.isInstalled && (
          <Chip tone="success" icon={Check} label={translate('install.pluggedIn')} />
        )
      }
      footer={footer}
      onClose={onClose}
    >
      <PatchStatusLine row={row} />
      <EndsLayout>
        <CableEndCard row={row} end="from" />
        <CableEndCard row={row} end="to" />
      </EndsLayout>
      {cable.note ? <AppText color="textSecondary">{cable.note}</AppText> : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  mainButton: { flex: 1 },
  nextButton: { minWidth: 88 },
});
