import type { TextFieldProps } from '../../component/controls/TextField';
import type { Localization } from '../../types/localization';

export const LOCATION_FIGURES = ['distanceM', 'localRunM'] as const;

export function getFigureFieldProps(
  figure: (typeof LOCATION_FIGURES)[number],
  { translate, lengthUnit }: Localization,
): Pick<TextFieldProps, 'label' | 'hint' | 'suffix' | 'inputMode'> {
  return {
    label: translate(`rack.location.${figure}.label`),
    hint: translate(`rack.location.${figure}.hint`),
    suffix: lengthUnit,
    inputMode: 'decimal',
  };
}
