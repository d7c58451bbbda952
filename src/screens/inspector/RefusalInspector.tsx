import { type ReactElement, useState } from 'react';

import { AppText } from '../../component/controls/AppText';
import { Banner } from '../../component/controls/Banner';
import { Button } from '../../component/controls/Button';
import { connectSockets } from '../../store/cables/cableCommands';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { closeInspector } from '../../store/core/workspaceCommands';
import type { InspectorTarget } from '../../types/workspace';
import { listFixes } from '../../utils/fixes/listFixes';
import { formatConnectionSubtitle } from '../../utils/format/formatSubtitle';
import { findSocketNode } from '../../utils/graph/socketNodes';
import { checkConnection } from '../../utils/rules/checkConnection';
import { InspectorPage } from '../workspace/InspectorPage';
import { MissingTarget } from '../workspace/MissingTarget';
import { EstimateSection } from './EstimateSection';
import { FixSection } from './FixSection';
import { LengthField } from './LengthField';
import { ViolationBanners } from './ViolationBanners';

type RefusalTarget = Extract<InspectorTarget, { kind: 'refusal' }>;

/** Checks the refused connection afresh, so an entered length can make it valid. */
export function RefusalInspector({ target }: { target: RefusalTarget }): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const { firstSocketRef, secondSocketRef, movedCableId } = target;
  const movedCable = movedCableId ? graph.cables.get(movedCableId) : undefined;
  const [overrideLengthM, setOverrideLengthM] = useState(movedCable?.overrideLengthM);
  const firstNode = findSocketNode(graph, firstSocketRef);
  const secondNode = findSocketNode(graph, secondSocketRef);
  if (!firstNode || !secondNode || (movedCableId && !movedCable)) return <MissingTarget />;

  const options = { overrideLengthM, ignoredCableId: movedCableId };
  const check = checkConnection(graph, firstNode, secondNode, options);
  const isRefused = check.status === 'error';
  const fixes = isRefused ? listFixes({ graph, check, movedCableId }, localization) : [];
  const isLengthRelevant =
    overrideLengthM !== undefined ||
    check.violations.some(({ ruleId }) => ruleId === 'max-run-exceeded');

  function createCable(): void {
    connectSockets(store, firstSocketRef, secondSocketRef, options);
    closeInspector(store);
  }

  return (
    <InspectorPage
      title={translate('inspector.refusal.title')}
      subtitle={formatConnectionSubtitle(check)}
      footer={
        !isRefused && (
          <Button label={translate('inspector.connect.confirm')} onPress={createCable} />
        )
      }
    >
      {check.status === 'ok' ? (
        <Banner tone="success" title={translate('inspector.cable.passes')} />
      ) : (
        <ViolationBanners violations={check.violations} />
      )}
      {isLengthRelevant && (
        <LengthField
          overrideLengthM={overrideLengthM}
          estimate={check.estimate}
          onCommit={setOverrideLengthM}
        />
      )}
      <FixSection fixes={fixes} onApplied={() => closeInspector(store)} />
      {isRefused && fixes.length === 0 && (
        <AppText variant="secondary">{translate('inspector.refusal.noFix')}</AppText>
      )}
      {isLengthRelevant && check.estimate && <EstimateSection estimate={check.estimate} />}
    </InspectorPage>
  );
}
