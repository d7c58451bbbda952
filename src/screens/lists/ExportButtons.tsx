import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../component/controls/Button';
import { SPACING } from '../../component/theme/tokens';
import {
  useAppState,
  useAppStore,
  useLocalization,
  useSetupGraph,
} from '../../store/core/storeContext';
import { setPdfExportOpen } from '../../store/pdf/pdfCommands';
import type { ListKind } from '../../types/lists';
import { createListTable } from '../../utils/lists/createListTable';
import { useCsvExport } from './useCsvExport';

interface ExportButtonsProps {
  kind: ListKind;
  /** `regular` in the footer of a phone, `compact` in the toolbar of the wide layout. */
  size: 'regular' | 'compact';
}

export function ExportButtons({ kind, size }: ExportButtonsProps): ReactElement {
  const store = useAppStore();
  const graph = useSetupGraph();
  const localization = useLocalization();
  const stockItems = useAppState((state) => state.tables.stockItem);
  const { isSharing, shareCsv } = useCsvExport();

  function exportList(): void {
    const table = createListTable(kind, graph, stockItems, localization);
    shareCsv(`${graph.setup.name} - ${table.title}`, table);
  }

  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        size={size}
        icon={FileSpreadsheet}
        label="CSV"
        accessibilityLabel={localization.translate('lists.exportCsv')}
        isBusy={isSharing}
        onPress={exportList}
      />
      <Button
        size={size}
        icon={Share}
        label={localization.translate('pdf.export')}
        onPress={() => setPdfExportOpen(store, true)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
