import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/theme';
import { Icon } from './Icon';

/** The box alone, for a row that is itself the checkbox. */
export function CheckboxIndicator({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} color="textInverse" size={16} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  checked: { backgroundColor: colors.text, borderColor: colors.text },
}));
