import type { ReactElement } from 'react';

import { Banner } from '../../component/controls/Banner';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { confirmLocationFigures } from '../../store/rack/locationCommands';
import type { Location } from '../../types/records';

/** Shows until the user has edited or confirmed the location's default figures. */
export function UnconfirmedBanner({ location }: { location: Location }): ReactElement | null {
  const store = useAppStore();
  const { translate } = useLocalization();
  if (location.isConfirmed) return null;
  return (
    <Banner
      isPinned
      tone="warning"
      title={translate('rack.location.unconfirmed')}
      message={translate('rack.location.unconfirmedHint')}
      action={{
        label: translate('rack.location.confirm'),
        onPress: () => confirmLocationFigures(store, location.id),
      }}
    />
  );
}
