import type { ReactElement } from 'react';

import { ProgressCard } from '../../component/lists/ProgressCard';
import { useLocalization, useSetupGraph } from '../../store/core/storeContext';
import { countInstalled } from '../../utils/lists/installation';
import { listPatchRows } from '../../utils/lists/listPatchRows';

export function InstallSummary(): ReactElement {
  const { translate } = useLocalization();
  const rows = listPatchRows(useSetupGraph());
  return (
    <ProgressCard
      part={countInstalled(rows)}
      total={rows.length}
      caption={translate('install.summary')}
    />
  );
}
