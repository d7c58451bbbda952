import type { ReactElement } from 'react';

import { CommitTextField } from '../../component/controls/CommitTextField';
import { useLocalization } from '../../store/core/storeContext';
import { parseNote, parseOptional } from '../../utils/format/parseInput';

interface NoteFieldProps {
  note: string | undefined;
  onCommit: (note: string | undefined) => void;
}

export function NoteField({ note = '', onCommit }: NoteFieldProps): ReactElement {
  const localization = useLocalization();
  return (
    <CommitTextField
      multiline
      label={localization.translate('common.note')}
      value={note}
      parse={(text) => parseOptional(text, parseNote, localization)}
      onCommit={onCommit}
    />
  );
}
