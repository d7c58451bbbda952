import { type ReactElement, useState } from 'react';

import { DisclosureNote } from '../../component/lists/DisclosureNote';
import { useLocalization } from '../../store/core/storeContext';
import type { CabledPorts, LiveRow, LiveWarning } from '../../types/live';
import { sumBy } from '../../utils/collections/sumBy';
import { describeCrosspoint, describeWarning } from '../../utils/live/describeComparison';

type UnusedOutputsWarning = LiveWarning & { rows: readonly LiveRow[] };

/** A router reports a source for every unused output, so these warnings are expected. */
export function isUnusedOutputsWarning(warning: LiveWarning): warning is UnusedOutputsWarning {
  return warning.kind === 'uncabledOutputs' || warning.kind === 'uncabledCrosspoints';
}

interface UnusedOutputsNoteProps {
  warnings: readonly UnusedOutputsWarning[];
  ports: CabledPorts;
}

export function UnusedOutputsNote({ warnings, ports }: UnusedOutputsNoteProps): ReactElement {
  const localization = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);
  const count = sumBy(warnings, ({ rows }) => rows.length);

  function formatParagraph(warning: UnusedOutputsWarning): string {
    const { title, detail } = describeWarning(ports, warning, localization);
    if (detail) return `${title}\n${detail}`;
    return [title, ...warning.rows.map((row) => describeCrosspoint(ports, row, localization))].join(
      '\n',
    );
  }

  return (
    <DisclosureNote
      title={localization.translate('live.warning.unusedOutputs', { count })}
      detail={isExpanded ? warnings.map(formatParagraph).join('\n\n') : undefined}
      onToggle={() => setIsExpanded(!isExpanded)}
    />
  );
}
