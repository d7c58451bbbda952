import Repeat from 'lucide-react-native/icons/repeat';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../component/controls/Banner';
import { Button } from '../../component/controls/Button';
import { Chip } from '../../component/controls/Chip';
import { CommitTextField } from '../../component/controls/CommitTextField';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { SPACING } from '../../component/theme/tokens';
import { deleteCable, updateCable } from '../../store/cables/cableCommands';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { clearSelection, openInspector } from '../../store/core/workspaceCommands';
import { localizeName } from '../../utils/catalogue/localizeName';
import { parseName, parseOptional } from '../../utils/format/parseInput';
import { listRangePairs } from '../../utils/patching/planCableRange';
import { checkCable } from '../../utils/rules/checkConnection';
import { describeTypeAndLength } from '../wiring/describeCheck';
import { InspectorPage } from '../workspace/InspectorPage';
import { MissingTarget } from '../workspace/MissingTarget';
import { useUndoToast } from '../workspace/useUndoToast';
import { CableEndRow } from './CableEndRow';
import { CableStatus } from './CableStatus';
import { CableTypeSection } from './CableTypeSection';
import { EstimateSection } from './EstimateSection';
import { LengthField } from './LengthField';
import { NoteField } from './NoteField';
import { RevealButton } from './RevealButton';
import { SignalPathButton } from './SignalPathButton';

export function CableInspector({ cableId }: { cableId: string }): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate, language } = localization;
  const showUndoToast = useUndoToast();
  const cable = graph.cables.get(cableId);
  if (!cable) return <MissingTarget />;

  const { cableNumber } = cable;
  const check = checkCable(graph, cable);
  const selection = { kind: 'cable', cableId } as const;

  function removeCable(): void {
    clearSelection(store);
    deleteCable(store, cableId);
    showUndoToast(translate('inspector.deleted', { name: cableNumber }));
  }

  return (
    <InspectorPage
      title={cableNumber}
      titleVariant="monoHeadline"
      subtitle={[check && describeTypeAndLength(check, localization), cable.label]
        .filter(Boolean)
        .join(' · ')}
      headerAccessory={
        <>
          {check?.signal && (
            <Chip tone={check.family} label={localizeName(check.signal, language)} />
          )}
          <RevealButton selection={selection} />
        </>
      }
    >
      {check ? (
        <CableStatus cable={cable} check={check} />
      ) : (
        <Banner
          tone="error"
          title={translate('inspector.cable.missingEnd')}
          message={translate('inspector.cable.missingEndHint')}
        />
      )}
      <RowGroup title={translate('inspector.cable.connection')}>
        <CableEndRow cable={cable} end="from" />
        <CableEndRow cable={cable} end="to" />
        {listRangePairs(graph, cable).length > 0 && (
          <Row
            icon={Repeat}
            title={translate('inspector.repeat.action')}
            subtitle={translate('inspector.repeat.hint')}
            onPress={() => openInspector(store, { kind: 'repeat', cableId })}
          />
        )}
      </RowGroup>
      {check && <CableTypeSection cable={cable} check={check} />}
      <LengthField
        overrideLengthM={cable.overrideLengthM}
        estimate={check?.estimate}
        onCommit={(overrideLengthM) => updateCable(store, cableId, { overrideLengthM })}
      />
      {check?.estimate && !check.isLengthOverridden && (
        <EstimateSection estimate={check.estimate} />
      )}
      <View style={styles.fields}>
        <CommitTextField
          label={translate('inspector.cable.number')}
          autoCapitalize="characters"
          autoCorrect={false}
          value={cableNumber}
          parse={(text) => parseName(text, localization)}
          onCommit={(number) => updateCable(store, cableId, { cableNumber: number })}
          style={styles.numberField}
        />
        <CommitTextField
          label={translate('inspector.cable.label')}
          value={cable.label ?? ''}
          parse={(text) => parseOptional(text, parseName, localization)}
          onCommit={(label) => updateCable(store, cableId, { label })}
          style={styles.labelField}
        />
      </View>
      <NoteField note={cable.note} onCommit={(note) => updateCable(store, cableId, { note })} />
      <SignalPathButton selection={selection} />
      <Button
        variant="destructive"
        icon={Trash2}
        label={translate('inspector.cable.delete')}
        onPress={removeCable}
      />
    </InspectorPage>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.md },
  numberField: { flex: 1 },
  labelField: { flex: 2 },
});
