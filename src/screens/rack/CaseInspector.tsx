import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { Button } from '../../component/controls/Button';
import { CommitTextField } from '../../component/controls/CommitTextField';
import { FieldPair } from '../../component/controls/FieldPair';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { closeInspector } from '../../store/core/workspaceCommands';
import { deleteCase, updateCase } from '../../store/rack/caseCommands';
import { parseName } from '../../utils/format/parseInput';
import { parseCaseDimension } from '../../utils/rack/caseInput';
import { calculateCaseTotals } from '../../utils/rack/caseTotals';
import { describeTotals } from '../../utils/rack/describeTotals';
import { InspectorPage } from '../workspace/InspectorPage';
import { MissingTarget } from '../workspace/MissingTarget';
import { useUndoToast } from '../workspace/useUndoToast';
import { CaseContents } from './CaseContents';
import { CaseRowSection } from './CaseRowSection';

export function CaseInspector({ caseId }: { caseId: string }): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const showUndoToast = useUndoToast();
  const rackCase = graph.rackCases.get(caseId);
  if (!rackCase) return <MissingTarget />;
  const totals = calculateCaseTotals(graph, rackCase);

  const removeCase = (): void => {
    closeInspector(store);
    deleteCase(store, caseId);
    const messageKey = totals.deviceCount > 0 ? 'rack.deletedKeepingDevices' : 'rack.deleted';
    showUndoToast(translate(messageKey, { name: rackCase.name }));
  };

  return (
    <InspectorPage title={rackCase.name} subtitle={describeTotals(rackCase, totals, localization)}>
      <CommitTextField
        label={translate('common.name')}
        value={rackCase.name}
        parse={(text) => parseName(text, localization)}
        onCommit={(name) => updateCase(store, caseId, { name })}
      />
      <FieldPair>
        <CommitTextField
          label={translate('rack.height')}
          suffix={translate('rack.unitSuffix')}
          inputMode="numeric"
          selectTextOnFocus
          value={String(rackCase.heightRU)}
          parse={(text) =>
            parseCaseDimension(text, { graph, rackCase, field: 'heightRU' }, localization)
          }
          onCommit={(heightRU) => updateCase(store, caseId, { heightRU })}
        />
        <CommitTextField
          label={translate('rack.case.depth')}
          suffix="mm"
          inputMode="numeric"
          selectTextOnFocus
          value={String(rackCase.depthMm)}
          parse={(text) =>
            parseCaseDimension(text, { graph, rackCase, field: 'depthMm' }, localization)
          }
          onCommit={(depthMm) => updateCase(store, caseId, { depthMm })}
        />
      </FieldPair>
      <CaseRowSection rackCase={rackCase} />
      <CaseContents rackCase={rackCase} totals={totals} />
      <Button
        label={translate('rack.case.delete')}
        icon={Trash2}
        variant="destructive"
        onPress={removeCase}
      />
    </InspectorPage>
  );
}
