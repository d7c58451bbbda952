import type { ReactElement } from 'react';

import { AppText } from '../../component/controls/AppText';
import { Banner } from '../../component/controls/Banner';
import { Card } from '../../component/controls/Card';
import { CloseSheetButton } from '../../component/controls/CloseSheetButton';
import { Section } from '../../component/controls/Section';
import { Sheet } from '../../component/controls/Sheet';
import { MAX_BAR_FONT_SCALE } from '../../component/theme/typography';
import { useLocalization } from '../../store/core/storeContext';
import type { PickedStockFile } from '../../store/stock/pickStockFile';
import { ImportPreview } from './ImportPreview';

interface ImportSheetProps extends PickedStockFile {
  onClose: () => void;
}

/** Shows the preview of a picked file, or the reason why it was refused. */
export function ImportSheet({ fileName, result, onClose }: ImportSheetProps): ReactElement {
  const { translate } = useLocalization();
  if (result.isValid)
    return <ImportPreview fileName={fileName} file={result.value} onClose={onClose} />;
  return (
    <Sheet
      title={translate('stock.import.refused')}
      subtitle={fileName}
      footer={<CloseSheetButton label={translate('common.ok')} />}
      onClose={onClose}
    >
      <Banner tone="error" title={result.message} />
      <Section title={translate('stock.import.exampleTitle')}>
        <Card isPadded>
          <AppText variant="mono" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {translate('stock.import.example')}
          </AppText>
        </Card>
      </Section>
    </Sheet>
  );
}
