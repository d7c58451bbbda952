import { Fragment, type ReactElement, useMemo } from 'react';

import { Divider } from '../../component/controls/Divider';
import { Row } from '../../component/controls/Row';
import { STATUS_ICONS } from '../../component/theme/icons';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import type { RuleProblem } from '../../types/problems';
import { listProblemFixes } from '../../utils/fixes/listFixes';
import { FixRow } from './FixRow';

export function ProblemFixes({ problem }: { problem: RuleProblem }): ReactElement {
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const fixes = useMemo(
    () => listProblemFixes(graph, problem, localization),
    [graph, problem, localization],
  );

  if (fixes.length === 0) {
    return (
      <>
        <Divider />
        <Row
          icon={STATUS_ICONS.neutral}
          title={translate('problems.noFixTitle')}
          subtitle={translate('problems.noFixMessage')}
        />
      </>
    );
  }
  return (
    <>
      {fixes.map((fix) => (
        <Fragment key={fix.id}>
          <Divider />
          <FixRow fix={fix} />
        </Fragment>
      ))}
    </>
  );
}
