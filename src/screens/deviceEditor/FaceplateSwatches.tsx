import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '../../component/controls/Section';
import { Touchable } from '../../component/controls/Touchable';
import { createThemedStyles } from '../../component/theme/theme';
import { RADIUS } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { FACEPLATE_COLORS } from '../../utils/deviceEditor/panelEdits';

interface FaceplateSwatchesProps {
  value: string;
  onChange: (color: string) => void;
}

export function FaceplateSwatches({ value, onChange }: FaceplateSwatchesProps): ReactElement {
  const styles = useStyles();
  const { translate } = useLocalization();
  const title = translate('editor.panel.color');
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.swatches}>
        {FACEPLATE_COLORS.map(({ name, color }) => (
          <Touchable
            key={name}
            role="radio"
            accessibilityLabel={translate(`editor.panel.colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.ring, color === value && styles.selectedRing]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: { padding: 3, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: colors.background },
  selectedRing: { borderColor: colors.text },
  swatch: {
    width: 38,
    height: 38,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
