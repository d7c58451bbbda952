import type { ReactElement } from 'react';

import { Screen } from '../../component/controls/Screen';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { ScrollColumn } from '../../component/controls/ScrollColumn';
import { MAX_CONTENT_WIDTH } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import { BackupSection } from '../files/BackupSection';
import { SyncSection } from '../sync/SyncSection';
import { AboutSection } from './AboutSection';
import { DisplaySection } from './DisplaySection';
import { PlanningSection } from './PlanningSection';

export function SettingsScreen(): ReactElement {
  const { translate } = useLocalization();
  return (
    <Screen>
      <ScreenHeader title={translate('settings.title')} maxWidth={MAX_CONTENT_WIDTH} />
      <ScrollColumn>
        <SyncSection />
        <DisplaySection />
        <PlanningSection />
        <BackupSection />
        <AboutSection />
      </ScrollColumn>
    </Screen>
  );
}
