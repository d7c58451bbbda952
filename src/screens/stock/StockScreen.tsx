import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { ActionSheet, type SheetAction } from '../../component/controls/ActionSheet';
import { Button, type ButtonAction } from '../../component/controls/Button';
import { EmptyState } from '../../component/controls/EmptyState';
import { IconButton } from '../../component/controls/IconButton';
import { LoadingState } from '../../component/controls/LoadingState';
import { Screen } from '../../component/controls/Screen';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { useAppState, useAppStore, useLocalization } from '../../store/core/storeContext';
import { type PickedStockFile, pickStockFile } from '../../store/stock/pickStockFile';
import type { StockItem } from '../../types/records';
import { createStockTable } from '../../utils/stock/listStockSections';
import { useCsvExport } from '../lists/useCsvExport';
import { CableCoilsIllustration } from './CableCoilsIllustration';
import { ImportSheet } from './ImportSheet';
import { StockItemSheet } from './StockItemSheet';
import { StockList } from './StockList';

type OpenSheet =
  | { kind: 'menu' }
  | { kind: 'item'; item?: StockItem }
  | { kind: 'import'; pickedFile: PickedStockFile };

export function StockScreen(): ReactElement {
  const store = useAppStore();
  const localization = useLocalization();
  const { translate } = localization;
  const stockItems = useAppState((state) => state.tables.stockItem);
  const { shareCsv } = useCsvExport();
  const [sheet, setSheet] = useState<OpenSheet>();
  const [isReadingFile, setIsReadingFile] = useState(false);
  const isEmpty = stockItems.size === 0;
  const closeSheet = (): void => setSheet(undefined);

  async function importFile(): Promise<void> {
    setIsReadingFile(true);
    const pickedFile = await pickStockFile(store, localization);
    setIsReadingFile(false);
    if (pickedFile) setSheet({ kind: 'import', pickedFile });
  }

  const addAction: ButtonAction = {
    label: translate('stock.addCables'),
    icon: Plus,
    onPress: () => setSheet({ kind: 'item' }),
  };
  const importAction: ButtonAction = {
    label: translate('stock.import.action'),
    icon: Import,
    onPress: () => void importFile(),
  };
  const exportAction: SheetAction = {
    label: translate('lists.exportCsv'),
    icon: FileSpreadsheet,
    isDisabled: isEmpty,
    onPress: () => shareCsv(translate('stock.title'), createStockTable(stockItems, localization)),
  };

  function renderContent(): ReactElement {
    if (isReadingFile) return <LoadingState label={translate('stock.import.reading')} />;
    if (!isEmpty) return <StockList onEdit={(item) => setSheet({ kind: 'item', item })} />;
    return (
      <EmptyState
        illustration={<CableCoilsIllustration />}
        title={translate('stock.empty')}
        message={translate('stock.emptyHint')}
        action={addAction}
        secondaryAction={importAction}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={translate('stock.title')}>
        <IconButton
          variant="secondary"
          icon={Ellipsis}
          accessibilityLabel={translate('stock.menu')}
          onPress={() => setSheet({ kind: 'menu' })}
        />
        <Button
          size="compact"
          icon={Plus}
          label={translate('stock.new')}
          onPress={addAction.onPress}
        />
      </ScreenHeader>
      {renderContent()}
      {sheet?.kind === 'menu' && (
        <ActionSheet
          title={translate('stock.menu')}
          actions={[importAction, exportAction]}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'item' && <StockItemSheet item={sheet.item} onClose={closeSheet} />}
      {sheet?.kind === 'import' && <ImportSheet {...sheet.pickedFile} onClose={closeSheet} />}
    </Screen>
  );
}
