import type { ReactElement, ReactNode } from 'react';

import { TextPromptSheet } from '../../component/controls/TextPromptSheet';
import { useLocalization } from '../../store/core/storeContext';
import { parseName } from '../../utils/format/parseInput';

interface SetupNameSheetProps {
  title: string;
  confirmLabel: string;
  initialText?: string;
  /** Submitted while the field is empty. */
  defaultName?: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function SetupNameSheet({
  defaultName = '',
  ...sheetProps
}: SetupNameSheetProps): ReactElement {
  const localization = useLocalization();
  const { translate } = localization;
  return (
    <TextPromptSheet
      {...sheetProps}
      label={translate('common.name')}
      placeholder={defaultName || translate('setups.namePlaceholder')}
      parse={(text) => parseName(text.trim() || defaultName, localization)}
    />
  );
}
