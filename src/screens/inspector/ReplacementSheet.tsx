import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactElement, useMemo } from 'react';

import { AppText } from '../../component/controls/AppText';
import { Banner } from '../../component/controls/Banner';
import { Button } from '../../component/controls/Button';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { Sheet } from '../../component/controls/Sheet';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { commitChanges } from '../../store/core/commitChanges';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import type { CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph } from '../../types/graph';
import type { DeviceInstance } from '../../types/records';
import { localizeModel } from '../../utils/catalogue/localizeName';
import { planReplacement } from '../../utils/patching/planReplacement';
import { useUndoToast } from '../workspace/useUndoToast';
import { PlannedCableRow } from './PlannedCableRow';

interface ReplacementSheetProps {
  graph: SetupGraph;
  instance: DeviceInstance;
  device: CatalogueDevice;
  onReplaced: () => void;
  onClose: () => void;
}

/** Shows where each cable will land before anything changes. */
export function ReplacementSheet({
  graph,
  instance,
  device,
  onReplaced,
  onClose,
}: ReplacementSheetProps): ReactElement {
  const store = useAppStore();
  const { translate, language } = useLocalization();
  const showUndoToast = useUndoToast();
  const { dismissalProps, dismissSheet } = useSheetDismissal(onClose);
  const { transfers, isUnracked, changes } = useMemo(
    () => planReplacement(graph, instance, device),
    [graph, instance, device],
  );
  const unmatchedTransfers = transfers.filter(({ result }) => !result);
  const count = unmatchedTransfers.length;

  function replaceDevice(): void {
    commitChanges(store, changes);
    onReplaced();
    showUndoToast(translate('inspector.replace.done', { name: instance.name }));
  }

  return (
    <Sheet
      {...dismissalProps}
      title={localizeModel(device, language)}
      subtitle={translate('inspector.replace.subtitle', { name: instance.name })}
      onClose={onClose}
      footer={
        <Button
          label={
            count > 0
              ? translate('inspector.replace.confirmAndDelete', { count })
              : translate('inspector.replace.confirm')
          }
          onPress={() => dismissSheet(replaceDevice)}
        />
      }
    >
      {isUnracked && (
        <Banner
          tone="warning"
          title={translate('inspector.replace.unracked')}
          message={translate('inspector.replace.unrackedHint')}
        />
      )}
      {transfers.length === 0 && (
        <AppText color="textSecondary">{translate('inspector.replace.noCables')}</AppText>
      )}
      {count > 0 && (
        <RowGroup title={translate('inspector.replace.unmatched')}>
          {unmatchedTransfers.map(({ cable, oldSocketLabels }) => (
            <Row
              key={cable.id}
              icon={Unplug}
              iconColor="error"
              title={oldSocketLabels.join(', ')}
              value={cable.cableNumber}
            />
          ))}
        </RowGroup>
      )}
      {transfers.length > count && (
        <RowGroup title={translate('inspector.replace.matched')}>
          {transfers.map(
            ({ cable, oldSocketLabels, result }) =>
              result && (
                <PlannedCableRow
                  key={cable.id}
                  fromLabel={oldSocketLabels.join(', ')}
                  toLabel={result.socketLabels.join(', ')}
                  cableNumber={cable.cableNumber}
                  check={result.check}
                />
              ),
          )}
        </RowGroup>
      )}
    </Sheet>
  );
}
