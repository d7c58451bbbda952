import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../component/theme/theme';
import { RADIUS } from '../../component/theme/tokens';
import { useIsWideLayout } from '../../component/theme/useIsWideLayout';
import { useLineHeight } from '../../component/theme/useLineHeight';
import type { SignalFamily } from '../../types/cabling';

const LEVEL_WIDTH = 16;
const LINE_WIDTH = 2;
const LINE_OFFSET = 7;
/** From the top of a row to the top of its card's title. */
const TITLE_OFFSET = 20;

/** Deeper rows are indented no further, so that their text keeps its room. */
const MAX_LEVEL_COUNT = { narrow: 6, wide: 12 };

interface TreeLinesProps {
  /** See `TraceRow`. */
  continuingLevels: readonly boolean[];
  family: SignalFamily;
  isBroken: boolean;
}

/** Indents a row, and draws its share of the lines that join the tree. */
export function TreeLines({ continuingLevels, family, isBroken }: TreeLinesProps): ReactElement {
  const { colors } = useTheme();
  const elbowHeight = TITLE_OFFSET + Math.round(useLineHeight('bodyStrong') / 2);
  const lastIndex = MAX_LEVEL_COUNT[useIsWideLayout() ? 'wide' : 'narrow'] - 1;
  const levels = continuingLevels.slice(0, lastIndex);
  if (continuingLevels.length > lastIndex) levels.push(continuingLevels.includes(true, lastIndex));
  return (
    <>
      {levels.map((isContinuing, index) => (
        <View key={index} style={styles.level}>
          {index === levels.length - 1 && (
            <View
              style={[
                styles.elbow,
                { height: elbowHeight, borderColor: colors[isBroken ? 'error' : family] },
              ]}
            />
          )}
          {isContinuing && <View style={[styles.line, { backgroundColor: colors[family] }]} />}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  level: { width: LEVEL_WIDTH },
  line: { position: 'absolute', top: 0, bottom: 0, left: LINE_OFFSET, width: LINE_WIDTH },
  elbow: {
    position: 'absolute',
    top: 0,
    left: LINE_OFFSET,
    right: 0,
    borderLeftWidth: LINE_WIDTH,
    borderBottomWidth: LINE_WIDTH,
    borderBottomLeftRadius: RADIUS.small,
  },
});
