import type { ReactElement } from 'react';

import { AppText } from '../../component/controls/AppText';
import { CloseSheetButton } from '../../component/controls/CloseSheetButton';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { Sheet } from '../../component/controls/Sheet';
import { useLocalization } from '../../store/core/storeContext';
import { describeUsageConflict } from '../../utils/deviceEditor/usageConflicts';
import type { UsageCheck } from './useUsageCheck';

const MAX_ROW_COUNT = 20;

export function UsageConflictDialog({
  usageCheck: { conflicts, clearConflicts },
}: {
  usageCheck: UsageCheck;
}): ReactElement | null {
  const localization = useLocalization();
  const { translate } = localization;
  const kind = conflicts[0]?.kind;
  if (!kind) return null;
  const hiddenCount = conflicts.length - MAX_ROW_COUNT;
  return (
    <Sheet
      isDialog
      title={translate(`editor.usage.${kind}.title`)}
      onClose={clearConflicts}
      footer={<CloseSheetButton label={translate('common.ok')} />}
    >
      <AppText color="textSecondary">{translate(`editor.usage.${kind}.message`)}</AppText>
      <RowGroup
        footnote={hiddenCount > 0 ? translate('editor.usage.more', { hiddenCount }) : undefined}
      >
        {conflicts.slice(0, MAX_ROW_COUNT).map((conflict, index) => (
          <Row key={index} {...describeUsageConflict(conflict, localization)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
