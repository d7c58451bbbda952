import { type ReactElement, useMemo } from 'react';

import { Banner } from '../../component/controls/Banner';
import { Chip } from '../../component/controls/Chip';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { updateCable } from '../../store/cables/cableCommands';
import { useAppStore, useLocalization, useSetupGraph } from '../../store/core/storeContext';
import type { Cable } from '../../types/records';
import type { ConnectionCheck, RuleId } from '../../types/rules';
import { listFixes } from '../../utils/fixes/listFixes';
import { describeViolation } from '../../utils/rules/describeViolation';
import { FixSection } from './FixSection';
import { ViolationBanners } from './ViolationBanners';

interface CableStatusProps {
  cable: Cable;
  check: ConnectionCheck;
}

/** What the rules say about a stored cable, and how to put it right. */
export function CableStatus({ cable, check }: CableStatusProps): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const fixes = useMemo(
    () => listFixes({ graph, check, cable }, localization),
    [graph, check, cable, localization],
  );
  const { violations, acceptedViolations } = check;
  const warnLabel = translate('inspector.cable.warnAgain');

  function revokeAcceptance(ruleId: RuleId): void {
    updateCable(store, cable.id, {
      acceptedRuleIds: cable.acceptedRuleIds.filter((id) => id !== ruleId),
    });
  }

  if (violations.length + acceptedViolations.length === 0) {
    return <Banner tone="success" title={translate('inspector.cable.passes')} />;
  }
  return (
    <>
      {violations.length > 0 && <ViolationBanners violations={violations} />}
      <FixSection fixes={fixes} />
      {acceptedViolations.length > 0 && (
        <RowGroup title={translate('inspector.cable.accepted')}>
          {acceptedViolations.map((violation) => {
            const { title, reason } = describeViolation(violation, localization);
            return (
              <Row
                key={violation.ruleId}
                title={title}
                subtitle={reason}
                trailing={
                  <Chip
                    label={warnLabel}
                    accessibilityLabel={`${warnLabel}: ${title}`}
                    onPress={() => revokeAcceptance(violation.ruleId)}
                  />
                }
              />
            );
          })}
        </RowGroup>
      )}
    </>
  );
}
