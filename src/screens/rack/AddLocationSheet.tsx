import type { ReactElement } from 'react';

import { Button } from '../../component/controls/Button';
import { FormSheet } from '../../component/controls/FormSheet';
import { TextField } from '../../component/controls/TextField';
import { useFormField } from '../../component/controls/useFormField';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { addLocation } from '../../store/rack/locationCommands';
import { showRackPage } from '../../store/rack/rackViewCommands';
import { formatLengthValue } from '../../utils/format/formatNumber';
import { parseLengthM, parseName } from '../../utils/format/parseInput';
import { DEFAULT_LOCAL_RUN_M } from '../../utils/records/defaultRecords';
import { getFigureFieldProps } from './locationFigures';

export function AddLocationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const { translate } = localization;
  const dismissal = useSheetDismissal(onClose);
  const nameField = useFormField('', (text) => parseName(text, localization));
  const distanceField = useFormField('', (text) => parseLengthM(text, localization));
  const localRunField = useFormField(formatLengthValue(DEFAULT_LOCAL_RUN_M, localization), (text) =>
    parseLengthM(text, localization),
  );

  function submitForm(): void {
    const name = nameField.submitValue();
    const distanceM = distanceField.submitValue();
    const localRunM = localRunField.submitValue();
    if (name === undefined || distanceM === undefined || localRunM === undefined) return;
    dismissal.dismissSheet(() =>
      showRackPage(store, addLocation(store, { name, distanceM, localRunM }).id),
    );
  }

  return (
    <FormSheet
      dismissal={dismissal}
      isDirty={nameField.isDirty || distanceField.isDirty || localRunField.isDirty}
      title={translate('rack.location.new')}
      onClose={onClose}
      footer={<Button label={translate('rack.add.location')} onPress={submitForm} />}
    >
      <TextField
        {...nameField.props}
        autoFocus
        label={translate('common.name')}
        placeholder={translate('rack.location.namePlaceholder')}
      />
      <TextField {...distanceField.props} {...getFigureFieldProps('distanceM', localization)} />
      <TextField
        {...localRunField.props}
        {...getFigureFieldProps('localRunM', localization)}
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
