import type { ReactElement } from 'react';

import { Screen } from '../../component/controls/Screen';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { ScrollColumn } from '../../component/controls/ScrollColumn';
import { useLocalization } from '../../store/core/storeContext';
import { AboutSection } from './AboutSection';
import { DisplaySection } from './DisplaySection';
import { PlanningSection } from './PlanningSection';

export function SettingsScreen(): ReactElement {
  const { translate } = useLocalization();
  return (
    <Screen>
      <ScreenHeader title={translate('settings.title')} />
      <ScrollColumn>
        <DisplaySection />
        <PlanningSection />
        <AboutSection />
      </ScrollColumn>
    </Screen>
  );
}
