import { type ReactElement, useState } from 'react';

import { MultiOptionPicker } from '../../component/controls/MultiOptionPicker';
import { PickerRow } from '../../component/controls/PickerRow';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { ConnectorBadge } from '../../component/panel/ConnectorBadge';
import { useLocalization } from '../../store/core/storeContext';
import { SIGNAL_LEVELS, type Socket } from '../../types/socket';
import { listConnectorTypes } from '../../utils/catalogue/cablingTypes';
import { localizeName } from '../../utils/catalogue/localizeName';
import {
  changeConnector,
  changeMaxRate,
  changeSignals,
  listConnectorSignals,
  listRateOptions,
  overrideProperties,
} from '../../utils/deviceEditor/socketProperties';
import { formatDecimal } from '../../utils/format/formatNumber';

interface SocketCablingRowsProps {
  socket: Socket;
  onEdit: (edit: (socket: Socket) => Socket) => void;
}

export function SocketCablingRows({ socket, onEdit }: SocketCablingRowsProps): ReactElement {
  const { translate, language } = useLocalization();
  // Applied on close, so that the user can clear the list before choosing other signals.
  const [pendingSignalIds, setPendingSignalIds] = useState<readonly string[]>();
  const signalOptions = listConnectorSignals(socket).map((signal) => ({
    value: signal.id,
    label: localizeName(signal, language),
    description: translate(`common.family.${signal.family}`),
  }));
  const speeds = listRateOptions(socket);
  const fastestSpeed = speeds.find(({ id }) => socket.signalTypeIds.includes(id));

  function applySignals(signalTypeIds: readonly string[]): void {
    setPendingSignalIds(undefined);
    onEdit((current) => changeSignals(current, signalTypeIds));
  }

  return (
    <>
      <RowGroup>
        <PickerRow
          title={translate('editor.socket.connector')}
          options={listConnectorTypes().map((connectorType) => ({
            value: connectorType.id,
            label: localizeName(connectorType, language),
            picture: <ConnectorBadge connectorTypeIds={[connectorType.id]} />,
          }))}
          value={socket.connectorTypeId}
          onChange={(id) => onEdit((current) => changeConnector(current, id))}
        />
        <Row
          title={translate('editor.socket.signals')}
          subtitle={signalOptions
            .filter(({ value }) => socket.signalTypeIds.includes(value))
            .map(({ label }) => label)
            .join(', ')}
          onPress={() => setPendingSignalIds(socket.signalTypeIds)}
        />
        {fastestSpeed && (
          <PickerRow
            title={translate('editor.socket.maxRate')}
            options={speeds.map((speed) => ({
              value: speed.id,
              label: `${formatDecimal(speed.rateGbps ?? 0, language)} Gbit/s`,
              description: localizeName(speed, language),
            }))}
            value={fastestSpeed.id}
            onChange={(id) => onEdit((current) => changeMaxRate(current, id))}
          />
        )}
        <PickerRow
          title={translate('editor.socket.level')}
          options={SIGNAL_LEVELS.map((value) => ({
            value,
            label: translate(`common.level.${value}`),
          }))}
          value={socket.level}
          onChange={(level) => onEdit((current) => overrideProperties(current, { level }))}
        />
      </RowGroup>
      {pendingSignalIds && (
        <MultiOptionPicker
          title={translate('editor.socket.signals')}
          subtitle={translate('editor.socket.signalsHint')}
          options={signalOptions}
          values={pendingSignalIds}
          onChange={setPendingSignalIds}
          onClose={() => applySignals(pendingSignalIds)}
        />
      )}
    </>
  );
}
