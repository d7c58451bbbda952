import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createTextFilter } from '../../utils/search/textSearch';
import type { ColorName } from '../theme/colors';
import type { IconComponent } from '../theme/icons';
import { SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { Divider } from './Divider';
import { NoResultsState } from './NoResultsState';
import { RowGroup } from './RowGroup';
import { SearchField } from './SearchField';
import { Sheet, type SheetProps } from './Sheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 9;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconComponent;
  iconColor?: ColorName;
  searchAliases?: readonly string[];
}

export interface OptionListProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly PickerOption<Value>[];
  footer?: ReactNode;
  onClose: () => void;
}

interface OptionSheetProps<Value>
  extends OptionListProps<Value>, Pick<SheetProps, 'isHidden' | 'onHidden'> {
  renderOption: (option: PickerOption<Value>) => ReactElement;
}

/** The sheet of both option pickers. A long list is virtualised and gets a search field. */
export function OptionSheet<Value>({
  options,
  renderOption,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { t: translate } = useTranslation();
  const [query, setQuery] = useState('');
  const filterOptions = useMemo(
    () =>
      createTextFilter(options, ({ label, description = '', searchAliases = [] }) => [
        label,
        description,
        ...searchAliases,
      ]),
    [options],
  );

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheetProps}>
        <RowGroup>
          {options.map((option) => (
            <Fragment key={String(option.value)}>{renderOption(option)}</Fragment>
          ))}
        </RowGroup>
      </Sheet>
    );
  }

  const matchingOptions = filterOptions(query);
  return (
    <Sheet {...sheetProps} hasList>
      <View style={styles.search}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={translate('common.search')}
        />
      </View>
      {matchingOptions.length === 0 ? (
        <NoResultsState onShowAll={() => setQuery('')} />
      ) : (
        <FlashList
          data={matchingOptions}
          keyExtractor={(option) => String(option.value)}
          renderItem={({ item }) => renderOption(item)}
          ItemSeparatorComponent={Divider}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
