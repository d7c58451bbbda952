import type { ReactElement } from 'react';

import type { ListSection } from '../../types/lists';
import { createListGroup, type ListGroup } from './GroupedList';
import { GroupHeading } from './GroupHeading';

/** Heads each section with its title and a summary of its rows. */
export function createSectionGroups<Item>(
  sections: readonly ListSection<Item>[],
  summarizeRows: (rows: readonly Item[]) => string,
  renderRow: (row: Item) => ReactElement,
): ListGroup[] {
  return sections.map(({ id, title, rows }) =>
    createListGroup(
      id,
      () => <GroupHeading title={title} summary={summarizeRows(rows)} />,
      rows,
      renderRow,
    ),
  );
}
