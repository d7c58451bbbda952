import type { ReactElement } from 'react';

import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { STATUS_ICONS } from '../../component/theme/icons';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import type { CaseTotals } from '../../types/rack';
import type { RackCase } from '../../types/records';
import { describeRackIssue } from '../../utils/rack/describeIssue';
import { describeUnits, getContentName } from '../../utils/rack/describePosition';
import { formatFigureTotal } from '../../utils/rack/describeTotals';
import { findRackIssue } from '../../utils/rack/listRackIssues';
import { getContentRef } from '../../utils/rack/occupants';
import { listOccupants } from '../../utils/rack/rackIndex';

const FIGURES = [
  { field: 'weightKg', unit: 'kg' },
  { field: 'powerW', unit: 'W' },
] as const;

interface CaseContentsProps {
  rackCase: RackCase;
  totals: CaseTotals;
}

/** The totals of a case and a list of what is on its rails, which also reaches hidden items. */
export function CaseContents({ rackCase, totals }: CaseContentsProps): ReactElement | null {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const occupants = listOccupants(graph, rackCase.id);
  if (occupants.length === 0) return null;
  return (
    <>
      <RowGroup title={translate('rack.totals.title')} footnote={translate('rack.totals.footnote')}>
        {FIGURES.map(({ field, unit }) => {
          const count = totals[field].unknownCount;
          return (
            <Row
              key={field}
              title={translate(`rack.totals.${field}`)}
              subtitle={count > 0 ? translate('rack.totals.missingFigure', { count }) : undefined}
              value={formatFigureTotal(totals[field], unit, localization) ?? '–'}
            />
          );
        })}
      </RowGroup>
      <RowGroup title={translate('rack.contents')}>
        {occupants.map((occupant) => {
          const issue = findRackIssue(graph, occupant.id);
          return (
            <Row
              key={occupant.id}
              icon={issue && STATUS_ICONS.warning}
              iconColor="warning"
              title={getContentName(occupant, localization)}
              subtitle={issue && describeRackIssue(issue, localization).detail}
              value={describeUnits(occupant, localization)}
              onPress={() => openInspector(store, getContentRef(occupant))}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
