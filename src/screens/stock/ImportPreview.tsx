import { type ReactElement, useMemo, useState } from 'react';

import { Button } from '../../component/controls/Button';
import { Section } from '../../component/controls/Section';
import { SectionHeading } from '../../component/controls/SectionHeading';
import { SegmentedControl } from '../../component/controls/SegmentedControl';
import { Sheet } from '../../component/controls/Sheet';
import { useSheetDismissal } from '../../component/controls/useSheetDismissal';
import { createListGroup, GroupedList, type ListGroup } from '../../component/lists/GroupedList';
import type { Tone } from '../../component/theme/colors';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { addToStock } from '../../store/stock/stockCommands';
import {
  STOCK_MERGE_MODES,
  type StockFile,
  type StockMergeMode,
  type UnmatchedName,
} from '../../types/stock';
import { planStockImport } from '../../utils/stock/planStockImport';
import { ImportRow } from './ImportRow';
import { OmittedLineRow } from './OmittedLineRow';
import { UnmatchedNamePicker } from './UnmatchedNamePicker';
import { UnmatchedNameRow } from './UnmatchedNameRow';
import { useStockUndoToast } from './useStockUndoToast';

interface ImportPreviewProps {
  fileName: string | undefined;
  file: StockFile;
  onClose: () => void;
}

export function ImportPreview({ fileName, file, onClose }: ImportPreviewProps): ReactElement {
  const store = useAppStore();
  const { translate } = useLocalization();
  const stockItems = useAppState((state) => state.tables.stockItem);
  const showUndoToast = useStockUndoToast();
  const { dismissalProps, dismissSheet } = useSheetDismissal(onClose);
  const [chosenTypeIds, setChosenTypeIds] = useState(new Map<string, string | undefined>());
  const [editedName, setEditedName] = useState<UnmatchedName>();
  const [mergeMode, setMergeMode] = useState<StockMergeMode>('replace');
  const { rows, unmatchedNames, cableCount } = useMemo(
    () => planStockImport(file.entries, chosenTypeIds, stockItems),
    [file, chosenTypeIds, stockItems],
  );

  function importRows(): void {
    const undo = addToStock(store, rows, mergeMode);
    showUndoToast(translate('stock.import.done', { count: cableCount }), undo);
  }

  function createGroup<Item>(
    id: 'unmatched' | 'unreadable' | 'ready' | 'skipped',
    tone: Tone,
    items: readonly Item[],
    renderItem: (item: Item) => ReactElement,
  ): ListGroup {
    const title = translate(`stock.import.groups.${id}`, { count: items.length });
    return createListGroup(
      id,
      () => <SectionHeading title={title} tone={tone} />,
      items,
      renderItem,
    );
  }

  const groups = [
    createGroup('unmatched', 'warning', unmatchedNames, (name) => (
      <UnmatchedNameRow unmatchedName={name} onPress={() => setEditedName(name)} />
    )),
    createGroup('unreadable', 'error', file.unreadableLines, (line) => (
      <OmittedLineRow line={line} tone="error" />
    )),
    createGroup('ready', 'neutral', rows, (row) => <ImportRow row={row} mergeMode={mergeMode} />),
    createGroup('skipped', 'neutral', file.skippedLines, (line) => (
      <OmittedLineRow line={line} tone="neutral" />
    )),
  ];
  const mergeControl = rows.some(({ ownedQuantity }) => ownedQuantity !== undefined) && (
    <Section title={translate('stock.import.mergeTitle')}>
      <SegmentedControl
        accessibilityLabel={translate('stock.import.mergeTitle')}
        options={STOCK_MERGE_MODES.map((value) => ({
          value,
          label: translate(`stock.import.merge.${value}`),
        }))}
        value={mergeMode}
        onChange={setMergeMode}
      />
    </Section>
  );
  return (
    <Sheet
      {...dismissalProps}
      hasList
      title={translate('stock.import.title')}
      subtitle={fileName}
      footer={
        <Button
          label={translate('stock.import.confirm', { count: cableCount })}
          isDisabled={rows.length === 0}
          onPress={() => dismissSheet(importRows)}
        />
      }
      onClose={onClose}
    >
      <GroupedList groups={groups} header={mergeControl} />
      {editedName && (
        <UnmatchedNamePicker
          unmatchedName={editedName}
          onSelect={(cableTypeId) =>
            setChosenTypeIds(new Map(chosenTypeIds).set(editedName.id, cableTypeId))
          }
          onClose={() => setEditedName(undefined)}
        />
      )}
    </Sheet>
  );
}
