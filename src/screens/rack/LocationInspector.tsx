import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { Button } from '../../component/controls/Button';
import { CommitTextField } from '../../component/controls/CommitTextField';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { closeInspector } from '../../store/core/workspaceCommands';
import {
  confirmLocationFigures,
  deleteLocation,
  renameLocation,
} from '../../store/rack/locationCommands';
import { showRackPage } from '../../store/rack/rackViewCommands';
import { formatLengthValue } from '../../utils/format/formatNumber';
import { parseLengthM, parseName } from '../../utils/format/parseInput';
import { listContainedInstances } from '../../utils/rack/rackIndex';
import { InspectorPage } from '../workspace/InspectorPage';
import { MissingTarget } from '../workspace/MissingTarget';
import { useUndoToast } from '../workspace/useUndoToast';
import { getFigureFieldProps, LOCATION_FIGURES } from './locationFigures';
import { UnconfirmedBanner } from './UnconfirmedBanner';

export function LocationInspector({ locationId }: { locationId: string }): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const showUndoToast = useUndoToast();
  const location = graph.locations.get(locationId);
  if (!location) return <MissingTarget />;
  const deviceCount = listContainedInstances(graph, locationId).length;
  const isLastLocation = graph.locations.size === 1;

  const removeLocation = (): void => {
    closeInspector(store);
    deleteLocation(store, locationId);
    const messageKey = deviceCount > 0 ? 'rack.deletedKeepingDevices' : 'rack.deleted';
    showUndoToast(translate(messageKey, { name: location.name }));
  };

  return (
    <InspectorPage title={location.name} subtitle={translate('rack.location.kind')}>
      <UnconfirmedBanner location={location} />
      {LOCATION_FIGURES.map((figure) => (
        <CommitTextField
          key={figure}
          {...getFigureFieldProps(figure, localization)}
          selectTextOnFocus
          value={formatLengthValue(location[figure], localization)}
          parse={(text) => parseLengthM(text, localization)}
          onCommit={(lengthM) => confirmLocationFigures(store, locationId, { [figure]: lengthM })}
        />
      ))}
      <CommitTextField
        label={translate('common.name')}
        value={location.name}
        parse={(text) => parseName(text, localization)}
        onCommit={(name) => renameLocation(store, locationId, name)}
      />
      <RowGroup footnote={isLastLocation ? translate('rack.location.lastHint') : undefined}>
        <Row
          title={translate('rack.location.devices')}
          value={String(deviceCount)}
          onPress={() => showRackPage(store, locationId)}
        />
      </RowGroup>
      <Button
        label={translate('rack.location.delete')}
        icon={Trash2}
        variant="destructive"
        isDisabled={isLastLocation}
        onPress={removeLocation}
      />
    </InspectorPage>
  );
}
