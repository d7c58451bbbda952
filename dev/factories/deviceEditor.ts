import type { DeviceCategory } from '../../src/types/catalogue';
import type { RowDraft } from '../../src/types/deviceEditor';
import type { CustomDevice } from '../../src/types/records';
import { createBlankDevice } from '../../src/utils/deviceEditor/createDraft';
import { changeCategory } from '../../src/utils/deviceEditor/routeEdits';
import { addSockets } from '../../src/utils/deviceEditor/socketEdits';
import { getPreset } from '../../src/utils/deviceEditor/socketPresets';
import { createRowSockets } from '../../src/utils/deviceEditor/socketRow';

export function createRowDraft(
  presetId: string,
  count: number,
  fields: Partial<RowDraft> = {},
): RowDraft {
  return {
    side: 'rear',
    preset: getPreset(presetId),
    count,
    order: 'column',
    isRightToLeft: false,
    ...fields,
  };
}

/** Creates an unrouted 1 RU draft as the editor would. */
export function createDraftWithRows(
  category: DeviceCategory,
  rows: readonly RowDraft[],
): CustomDevice {
  return rows.reduce(
    (device, row) => addSockets(device, createRowSockets(device, row)),
    changeCategory(createBlankDevice('Draft'), category),
  );
}
