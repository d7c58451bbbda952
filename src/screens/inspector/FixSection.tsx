import type { ReactElement } from 'react';

import { RowGroup } from '../../component/controls/RowGroup';
import { useLocalization } from '../../store/core/storeContext';
import type { Fix } from '../../types/fixes';
import { FixRow } from '../problems/FixRow';

interface FixSectionProps {
  fixes: readonly Fix[];
  onApplied?: () => void;
}

export function FixSection({ fixes, onApplied }: FixSectionProps): ReactElement | null {
  const { translate } = useLocalization();
  if (fixes.length === 0) return null;
  return (
    <RowGroup title={translate('inspector.fixes')}>
      {fixes.map((fix) => (
        <FixRow key={fix.id} fix={fix} onApplied={onApplied} />
      ))}
    </RowGroup>
  );
}
