import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from '../controls/CardSegment';
import { SCREEN_MARGIN, SPACING } from '../theme/tokens';

export const MAX_LIST_WIDTH = 960;

export interface ListGroup {
  id: string;
  renderHeading: () => ReactNode;
  rowCount: number;
  renderRow: (rowIndex: number) => ReactNode;
}

interface ListItem {
  group: ListGroup;
  rowIndex: number;
}

interface GroupedListProps {
  /** A group without rows is not shown. */
  groups: readonly ListGroup[];
  header?: ReactNode;
  footer?: ReactNode;
}

/** Hides the row type, so that one list can hold groups of different types. */
export function createListGroup<Row>(
  id: string,
  renderHeading: () => ReactNode,
  rows: readonly Row[],
  renderRow: (row: Row) => ReactElement,
): ListGroup {
  return {
    id,
    renderHeading,
    rowCount: rows.length,
    renderRow: (rowIndex) => rows[rowIndex] !== undefined && renderRow(rows[rowIndex]),
  };
}

/** A virtualised column of headed cards. The header and the footer scroll with them. */
export function GroupedList({ groups, header, footer }: GroupedListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const items = groups.flatMap((group) =>
    Array.from({ length: group.rowCount }, (_, rowIndex): ListItem => ({ group, rowIndex })),
  );

  function renderItem({ group, rowIndex }: ListItem): ReactElement {
    const isFirst = rowIndex === 0;
    const isLast = rowIndex === group.rowCount - 1;
    return (
      <View style={styles.column}>
        {isFirst && group.renderHeading()}
        <CardSegment isFirst={isFirst} isLast={isLast} style={isLast && styles.lastRow}>
          {group.renderRow(rowIndex)}
        </CardSegment>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={({ group, rowIndex }) => `${group.id}/${rowIndex}`}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={
        header ? <View style={[styles.column, styles.header]}>{header}</View> : null
      }
      ListFooterComponent={<View style={[styles.column, styles.footer]}>{footer}</View>}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_LIST_WIDTH,
    paddingHorizontal: SCREEN_MARGIN,
  },
  header: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.md, paddingBottom: SPACING.lg },
  lastRow: { marginBottom: SPACING.lg + SPACING.xs },
});
