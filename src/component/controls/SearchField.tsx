import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BAR_FONT_SCALE } from '../theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** Defaults to `placeholder`. */
  accessibilityLabel?: string;
  autoFocus?: boolean;
}

export function SearchField({ accessibilityLabel, ...inputProps }: SearchFieldProps): ReactElement {
  const { t: translate } = useTranslation();
  const { value, placeholder, onChangeText } = inputProps;
  return (
    <InputBox
      {...inputProps}
      role="searchbox"
      accessibilityLabel={accessibilityLabel ?? placeholder}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textSecondary" size={18} />}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            color="textSecondary"
            accessibilityLabel={translate('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
