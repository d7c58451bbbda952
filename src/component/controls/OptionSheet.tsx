import { Fragment, type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createTextFilter } from '../../utils/search/textSearch';
import type { ColorName } from '../theme/colors';
import type { IconComponent } from '../theme/icons';
import { EmptyState } from './EmptyState';
import { RowGroup } from './RowGroup';
import { SearchableList } from './SearchableList';
import { Sheet, type SheetProps } from './Sheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 9;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** A drawing to show instead of `icon`. */
  picture?: ReactNode;
  icon?: IconComponent;
  iconColor?: ColorName;
  searchAliases?: readonly string[];
}

export interface OptionListProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly PickerOption<Value>[];
  /** Says why `options` is empty, and what to do about it. */
  emptyMessage?: string;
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
  emptyMessage,
  renderOption,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { t: translate } = useTranslation();
  const filterOptions = useMemo(
    () =>
      createTextFilter(options, ({ label, description = '', searchAliases = [] }) => [
        label,
        description,
        ...searchAliases,
      ]),
    [options],
  );

  if (options.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <EmptyState title={translate('common.noOptions')} message={emptyMessage} />
      </Sheet>
    );
  }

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

  return (
    <Sheet {...sheetProps} hasList>
      <SearchableList
        placeholder={translate('common.search')}
        findItems={filterOptions}
        renderItem={renderOption}
      />
    </Sheet>
  );
}
