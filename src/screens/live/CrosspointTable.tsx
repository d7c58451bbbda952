import { type ReactElement, type ReactNode, useState } from 'react';

import { AppText } from '../../component/controls/AppText';
import { Banner } from '../../component/controls/Banner';
import { createListGroup, GroupedList } from '../../component/lists/GroupedList';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { selectIsReceiving, useLinkState } from '../../store/live/routerLinkContext';
import type { LiveRow, LiveSnapshot } from '../../types/live';
import type { DeviceInstance } from '../../types/records';
import { describeSizeDifference } from '../../utils/live/describeComparison';
import { getCabledPorts } from '../../utils/live/getCabledPorts';
import { listLiveWarnings } from '../../utils/live/listLiveWarnings';
import { isEssentialRow, listLiveRows } from '../../utils/live/liveRows';
import { CrosspointRow } from './CrosspointRow';
import { OutputsHeading } from './OutputsHeading';
import { SaveRoutingButton } from './SaveRoutingButton';
import { UncabledOutputsToggle } from './UncabledOutputsToggle';
import { useDataAge } from './useDataAge';
import { useOutputSelection } from './useOutputSelection';
import { WarningsPanel } from './WarningsPanel';

/** The item that separates the essential rows from the collapsible ones. */
const TOGGLE_ITEM = 'toggle';
type TableItem = LiveRow | typeof TOGGLE_ITEM;

interface CrosspointTableProps {
  router: DeviceInstance;
  snapshot: LiveSnapshot;
  isBesidePlan: boolean;
  /** Scrolls with the table. */
  header: ReactNode;
}

export function CrosspointTable({
  router,
  snapshot,
  isBesidePlan,
  header,
}: CrosspointTableProps): ReactElement {
  const graph = useSetupGraph();
  const localization = useLocalization();
  const { translate } = localization;
  const isReceiving = useLinkState(selectIsReceiving);
  const ageText = useDataAge(!isReceiving);
  const [isExpanded, setIsExpanded] = useState(false);
  const ports = getCabledPorts(graph, router);
  const { selectedOutputIndex, selectRow } = useOutputSelection(
    ports,
    snapshot.crosspoints,
    isBesidePlan,
  );

  const sizeDifference = describeSizeDifference(graph, router, snapshot.routerInfo, localization);
  const rows = listLiveRows(graph, router, snapshot);
  const collapsibleRows = rows.filter((row) => !isEssentialRow(row));
  const items: TableItem[] = rows.filter(isEssentialRow);
  if (collapsibleRows.length > 0) items.push(TOGGLE_ITEM);
  if (isExpanded) items.push(...collapsibleRows);

  function renderHeading(): ReactElement {
    return <OutputsHeading router={router} rows={rows} />;
  }

  function renderItem(item: TableItem): ReactElement {
    if (item === TOGGLE_ITEM) {
      return (
        <UncabledOutputsToggle
          outputCount={collapsibleRows.length}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      );
    }
    return (
      <CrosspointRow
        {...item}
        ports={ports}
        changedAt={snapshot.changeTimesByOutputIndex.get(item.outputIndex)}
        ageText={ageText}
        isSelected={item.outputIndex === selectedOutputIndex}
        onPress={selectRow}
      />
    );
  }

  return (
    <GroupedList
      groups={[createListGroup('outputs', renderHeading, items, renderItem)]}
      header={
        <>
          {header}
          {sizeDifference !== undefined && (
            <Banner
              tone={isReceiving ? 'warning' : 'neutral'}
              title={translate('live.size.title')}
              message={sizeDifference}
            />
          )}
          <WarningsPanel warnings={listLiveWarnings(graph, router, rows)} ports={ports} />
        </>
      }
      footer={
        isReceiving && (
          <>
            <SaveRoutingButton router={router} crosspoints={snapshot.crosspoints} />
            <AppText variant="secondary">{translate('live.planned.saveHint')}</AppText>
          </>
        )
      }
    />
  );
}
