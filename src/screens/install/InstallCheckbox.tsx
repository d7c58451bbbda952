import type { ReactElement } from 'react';

import { CheckboxIndicator } from '../../component/controls/CheckboxIndicator';
import { Touchable } from '../../component/controls/Touchable';
import { createThemedStyles } from '../../component/theme/theme';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { setCableInstalled } from '../../store/lists/setCableInstalled';
import type { Cable } from '../../types/records';

/** As tall as its row, so that it is easy to hit with the hand that holds the phone. */
export function InstallCheckbox({ cable }: { cable: Cable }): ReactElement {
  const styles = useStyles();
  const store = useAppStore();
  const { translate } = useLocalization();
  const { id, cableNumber, isInstalled } = cable;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isInstalled}
      accessibilityLabel={translate('install.checkbox', { cableNumber })}
      onPress={() => setCableInstalled(store, id, !isInstalled)}
      style={styles.target}
    >
      <CheckboxIndicator isChecked={isInstalled} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
