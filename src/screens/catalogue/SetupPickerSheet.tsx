import Cable from 'lucide-react-native/icons/cable';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../component/controls/Button';
import { OptionSheet } from '../../component/controls/OptionSheet';
import { Row } from '../../component/controls/Row';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { useAppState, useLocalization } from '../../store/core/storeContext';
import { sortNaturally } from '../../utils/format/textOrder';

interface SetupPickerSheetProps {
  deviceName: string;
  onSelect: (setupId: string) => void;
  onCreate: () => void;
  /** Also runs before `onSelect` and `onCreate`. */
  onClose: () => void;
}

export function SetupPickerSheet({
  deviceName,
  onSelect,
  onCreate,
  onClose,
}: SetupPickerSheetProps): ReactElement {
  const { translate } = useLocalization();
  const setups = useAppState((state) => state.tables.setup);
  const { dismissalProps, dismissSheet } = useSheetDismissal(onClose);
  return (
    <OptionSheet
      {...dismissalProps}
      title={translate('catalogue.addToSetup')}
      subtitle={deviceName}
      options={sortNaturally(setups.values(), ({ name }) => name).map(({ id, name }) => ({
        value: id,
        label: name,
      }))}
      renderOption={({ value, label }) => (
        <Row icon={Cable} title={label} onPress={() => dismissSheet(() => onSelect(value))} />
      )}
      footer={
        <Button
          variant="secondary"
          icon={Plus}
          label={translate('setups.newTitle')}
          onPress={() => dismissSheet(onCreate)}
        />
      }
      onClose={onClose}
    />
  );
}
