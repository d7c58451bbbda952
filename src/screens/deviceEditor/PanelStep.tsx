import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { OptionPicker } from '../../component/controls/OptionPicker';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { useLocalization } from '../../store/core/storeContext';
import { editDraft, showSide } from '../../store/deviceEditor/draftCommands';
import { useEditor, useEditorState } from '../../store/deviceEditor/editorContext';
import { selectPanel } from '../../store/deviceEditor/editorStore';
import type { Panel } from '../../types/catalogue';
import type { PanelSide } from '../../types/socket';
import { isRackPanel } from '../../utils/catalogue/panelSize';
import {
  addPanel,
  canRemovePanel,
  listMissingSides,
  removePanel,
  updatePanel,
} from '../../utils/deviceEditor/panelEdits';
import { DestructiveRow } from './DestructiveRow';
import { FaceplateSwatches } from './FaceplateSwatches';
import { PanelSizeRows } from './PanelSizeRows';
import { PictureSection } from './PictureSection';

export function PanelStep(): ReactElement {
  const editor = useEditor();
  const { translate } = useLocalization();
  const device = useEditorState((state) => state.device);
  const panel = useEditorState(selectPanel);
  const [isAddingSide, setIsAddingSide] = useState(false);
  const { side } = panel;
  const missingSides = listMissingSides(device);

  function changePanel(fields: Partial<Panel>): void {
    editDraft(editor, (draft) => updatePanel(draft, side, fields));
  }

  function addSide(newSide: PanelSide): void {
    editDraft(editor, (draft) => addPanel(draft, newSide));
    showSide(editor, newSide);
  }

  return (
    <>
      {!isRackPanel(device, side) && <PanelSizeRows panel={panel} onChange={changePanel} />}
      <PictureSection
        panel={panel}
        onRemove={() => changePanel({ imageId: undefined, imageFrame: undefined })}
      />
      <FaceplateSwatches
        value={panel.faceplateColor}
        onChange={(faceplateColor) => changePanel({ faceplateColor })}
      />
      <RowGroup>
        <Row
          icon={Plus}
          title={translate('editor.panel.addSide')}
          isDisabled={missingSides.length === 0}
          onPress={() => setIsAddingSide(true)}
        />
        {canRemovePanel(device, side) && (
          <DestructiveRow
            title={translate('editor.panel.removeSide')}
            onPress={() => editDraft(editor, (draft) => removePanel(draft, side))}
          />
        )}
      </RowGroup>
      {isAddingSide && (
        <OptionPicker
          title={translate('editor.panel.addSide')}
          options={missingSides.map((value) => ({
            value,
            label: translate(`common.panelSide.${value}`),
          }))}
          onSelect={addSide}
          onClose={() => setIsAddingSide(false)}
        />
      )}
    </>
  );
}
