import type { Run } from '../../types/catalogueFile';
import type { PointMm } from '../../types/drawing';

interface RunItem<Fields> extends PointMm {
  /** The fields of the entry that do not describe the run. */
  fields: Fields;
  /** The value of `{n}`. */
  number: number;
  /** `number` minus the run's first number. */
  numberOffset: number;
  rowIndex: number;
}

/** Returns one item for each repetition of `entry`, in numbering order. */
export function expandRun<Entry extends Run>(entry: Entry): RunItem<Omit<Entry, keyof Run>>[] {
  const {
    xMm,
    yMm,
    count = 1,
    pitchMm = 0,
    rowCount = 1,
    rowPitchMm = 0,
    order = 'row',
    firstNumber = 1,
    numberStep = 1,
    ...fields
  } = entry;
  const columnCount = Math.ceil(count / rowCount);

  return Array.from({ length: count }, (_, index) => {
    const columnIndex = order === 'row' ? index % columnCount : Math.floor(index / rowCount);
    const rowIndex = order === 'row' ? Math.floor(index / columnCount) : index % rowCount;
    return {
      fields,
      xMm: xMm + columnIndex * pitchMm,
      yMm: yMm + rowIndex * rowPitchMm,
      number: firstNumber + index * numberStep,
      numberOffset: index * numberStep,
      rowIndex,
    };
  });
}

export function insertNumber(pattern: string, number: number): string {
  return pattern.replaceAll('{n}', String(number));
}
