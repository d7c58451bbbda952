import type { ReactElement, ReactNode } from 'react';

import { TextPromptSheet } from '../../component/controls/TextPromptSheet';
import { useLocalization } from '../../store/core/storeContext';
import { parseName } from '../../utils/format/parseInput';

interface SetupNameSheetProps {
  title: string;
  confirmLabel: string;
  initialText?: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function SetupNameSheet(props: SetupNameSheetProps): ReactElement {
  const localization = useLocalization();
  const { translate } = localization;
  return (
    <TextPromptSheet
      {...props}
      label={translate('common.name')}
      placeholder={translate('setups.namePlaceholder')}
      parse={(text) => parseName(text, localization)}
    />
  );
}
