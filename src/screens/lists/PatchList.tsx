import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../../component/controls/EmptyState';
import { NoResultsState } from '../../component/controls/NoResultsState';
import { useMeasuredWidth } from '../../component/controls/useMeasuredWidth';
import { createListGroup, GroupedList } from '../../component/lists/GroupedList';
import { GroupHeading } from '../../component/lists/GroupHeading';
import { STATUS_ICONS } from '../../component/theme/icons';
import {
  useAppState,
  useAppStore,
  useLocalization,
  useSetupGraph,
} from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import { selectListOptions, updateListOptions } from '../../store/lists/listOptions';
import type { ListSection, PatchRow } from '../../types/lists';
import { indexById } from '../../utils/collections/indexById';
import { createInstallSequence, type InstallSequence } from '../../utils/lists/installation';
import { listPatchSections } from '../../utils/lists/listPatchSections';
import { filterSections, listPatchSearchTexts } from '../../utils/lists/searchSections';
import { InstallHeading } from '../install/InstallHeading';
import { InstallSheet } from '../install/InstallSheet';
import { InstallSummary } from '../install/InstallSummary';
import { NoCablesState } from './NoCablesState';
import { PatchControls } from './PatchControls';
import { PatchListRow } from './PatchListRow';
import { UnconfirmedLengthsBanner } from './UnconfirmedLengthsBanner';
import { useSearchedSections } from './useSearchedSections';

const MIN_TABLE_WIDTH = 720;

export function PatchList(): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const { translate } = useLocalization();
  const { patchOrder, patchQuery, isOnSite, isRemainingOnly } = useAppState(selectListOptions);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width = windowWidth, handleLayout] = useMeasuredWidth();
  const [sequence, setSequence] = useState<InstallSequence>();

  const allSections = listPatchSections(graph, patchOrder);
  const foundSections = useSearchedSections(allSections, patchQuery, listPatchSearchTexts);
  if (allSections.length === 0) return <NoCablesState kind="patch" />;

  const sections = isRemainingOnly
    ? filterSections(foundSections, ({ cable }) => !cable.isInstalled)
    : foundSections;
  const unfilteredSectionsById = indexById(allSections);

  function openCable(sectionId: string, cableId: string): void {
    if (isOnSite) setSequence(createInstallSequence(sections, sectionId, cableId));
    else openInspector(store, { kind: 'cable', cableId });
  }

  function renderHeading(section: ListSection<PatchRow>): ReactElement {
    if (isOnSite)
      return <InstallHeading section={unfilteredSectionsById.get(section.id) ?? section} />;
    const summary = translate('common.cableCount', { count: section.rows.length });
    return <GroupHeading title={section.title} summary={summary} />;
  }

  function renderEmptyState(): ReactElement {
    const showAll = (): void =>
      updateListOptions(store, { patchQuery: '', isRemainingOnly: false });
    if (patchQuery !== '' || foundSections.length === 0)
      return <NoResultsState onShowAll={showAll} />;
    return (
      <EmptyState
        icon={STATUS_ICONS.success}
        tone="success"
        title={translate('install.complete')}
        secondaryAction={{ label: translate('common.showAll'), onPress: showAll }}
      />
    );
  }

  const groups = sections.map((section) =>
    createListGroup(
      section.id,
      () => renderHeading(section),
      section.rows,
      (row) => (
        <PatchListRow
          row={row}
          hasColumns={width >= MIN_TABLE_WIDTH * fontScale}
          hasCheckbox={isOnSite}
          onPress={() => openCable(section.id, row.id)}
        />
      ),
    ),
  );
  return (
    <View style={styles.fill} onLayout={handleLayout}>
      <GroupedList
        groups={groups}
        header={
          <>
            <PatchControls />
            {isOnSite ? <InstallSummary /> : <UnconfirmedLengthsBanner />}
          </>
        }
        footer={sections.length === 0 && renderEmptyState()}
      />
      {sequence && <InstallSheet sequence={sequence} onClose={() => setSequence(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
