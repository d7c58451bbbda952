import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../component/controls/EmptyState';
import { DrawingTexts } from '../../component/panel/DrawingTexts';
import { TiledDrawing } from '../../component/rack/TiledDrawing';
import { useLocalization } from '../../store/core/storeContext';
import { drawCaseFrame } from '../../utils/drawing/drawCaseFrame';
import { AddCaseSheet } from './AddCaseSheet';

const EMPTY_CASE = drawCaseFrame(4, 'color');
const POINTS_PER_MM = 0.45;

export function NoCasesPage(): ReactElement {
  const { translate } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <EmptyState
        illustration={
          <View aria-hidden style={styles.illustration}>
            <TiledDrawing drawing={EMPTY_CASE} pointsPerMm={POINTS_PER_MM} />
            <DrawingTexts drawing={EMPTY_CASE} pointsPerMm={POINTS_PER_MM} />
          </View>
        }
        title={translate('rack.empty.title')}
        message={translate('rack.empty.message')}
        action={{
          label: translate('rack.add.case'),
          icon: Plus,
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && <AddCaseSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  illustration: {
    width: EMPTY_CASE.widthMm * POINTS_PER_MM,
    height: EMPTY_CASE.heightMm * POINTS_PER_MM,
  },
});
