import type { ReactElement } from 'react';

import { AppText } from '../../component/controls/AppText';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { describeUncountedCables } from '../../utils/lists/describeRows';

export function UncountedCablesNote(): ReactElement | null {
  const notes = describeUncountedCables(useSetupGraph(), useLocalization());
  return notes.length > 0 ? <AppText variant="secondary">{notes.join(' ')}</AppText> : null;
}
