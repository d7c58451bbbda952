import type { ReactElement } from 'react';

import { Button } from '../../component/controls/Button';
import { FieldPair } from '../../component/controls/FieldPair';
import { FormSheet } from '../../component/controls/FormSheet';
import { TextField } from '../../component/controls/TextField';
import { useFormField } from '../../component/controls/useFormField';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { addCase } from '../../store/rack/caseCommands';
import { showRackPage } from '../../store/rack/rackViewCommands';
import { parseName, parseNumber } from '../../utils/format/parseInput';
import { CASE_RANGES } from '../../utils/rack/caseInput';
import { sortCases } from '../../utils/rack/rackIndex';

const DEFAULT_CASE_SIZE = { heightRU: 12, depthMm: 600 };

/** Proposes the size of the last case, since the cases of one rig are often alike. */
export function AddCaseSheet({ onClose }: { onClose: () => void }): ReactElement {
  const store = useAppStore();
  const { rackCases } = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const dismissal = useSheetDismissal(onClose);
  const size = sortCases(rackCases).at(-1) ?? DEFAULT_CASE_SIZE;
  const defaultName = translate('rack.case.defaultName', { number: rackCases.size + 1 });
  const nameField = useFormField(defaultName, (text) => parseName(text, localization));
  const heightField = useFormField(String(size.heightRU), (text) =>
    parseNumber(text, CASE_RANGES.heightRU, localization),
  );
  const depthField = useFormField(String(size.depthMm), (text) =>
    parseNumber(text, CASE_RANGES.depthMm, localization),
  );

  function submitForm(): void {
    const name = nameField.submitValue();
    const heightRU = heightField.submitValue();
    const depthMm = depthField.submitValue();
    if (name === undefined || heightRU === undefined || depthMm === undefined) return;
    dismissal.dismissSheet(() =>
      showRackPage(store, addCase(store, { name, heightRU, depthMm }).id),
    );
  }

  return (
    <FormSheet
      dismissal={dismissal}
      isDirty={nameField.isDirty || heightField.isDirty || depthField.isDirty}
      title={translate('rack.case.new')}
      onClose={onClose}
      footer={<Button label={translate('rack.add.case')} onPress={submitForm} />}
    >
      <TextField {...nameField.props} label={translate('common.name')} />
      <FieldPair>
        <TextField
          {...heightField.props}
          label={translate('rack.height')}
          suffix={translate('rack.unitSuffix')}
          inputMode="numeric"
        />
        <TextField
          {...depthField.props}
          label={translate('rack.case.depth')}
          suffix="mm"
          inputMode="numeric"
          onSubmitEditing={submitForm}
        />
      </FieldPair>
    </FormSheet>
  );
}
