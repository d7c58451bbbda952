import type { ReactElement } from 'react';

import { AppText } from '../../component/controls/AppText';
import { Banner } from '../../component/controls/Banner';
import { SectionHeading } from '../../component/controls/SectionHeading';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { selectIsReceiving, useLinkState } from '../../store/live/routerLinkContext';
import type { LiveRow } from '../../types/live';
import type { DeviceInstance } from '../../types/records';
import type { RouterInfo } from '../../types/router';
import { describeSizeDifference } from '../../utils/live/describeComparison';
import { getCabledPorts } from '../../utils/live/getCabledPorts';
import { listLiveWarnings } from '../../utils/live/listLiveWarnings';
import { differsFromPlan } from '../../utils/live/liveRows';
import { WarningsPanel } from './WarningsPanel';

interface ComparisonSummaryProps {
  router: DeviceInstance;
  routerInfo: RouterInfo;
  rows: readonly LiveRow[];
}

/** The size notice, the warnings, and the table's heading with its count of differences. */
export function ComparisonSummary({
  router,
  routerInfo,
  rows,
}: ComparisonSummaryProps): ReactElement {
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const isReceiving = useLinkState(selectIsReceiving);
  const sizeDifference = describeSizeDifference(graph, router, routerInfo, localization);
  const differenceCount = rows.filter(differsFromPlan).length;
  const differenceLabel = (
    <AppText variant="label" color={differenceCount > 0 ? 'warning' : 'success'}>
      {differenceCount > 0
        ? translate('live.table.differenceCount', { count: differenceCount })
        : translate('live.table.asPlanned')}
    </AppText>
  );
  return (
    <>
      {sizeDifference !== undefined && (
        <Banner
          tone={isReceiving ? 'warning' : 'neutral'}
          title={translate('live.size.title')}
          message={sizeDifference}
        />
      )}
      <WarningsPanel
        warnings={listLiveWarnings(graph, router, rows)}
        ports={getCabledPorts(graph, router)}
      />
      <SectionHeading
        title={translate(isReceiving ? 'live.table.title' : 'live.table.outdatedTitle')}
        trailing={isReceiving && router.plannedCrosspoints && differenceLabel}
      />
    </>
  );
}
