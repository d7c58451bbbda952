import Cloud from 'lucide-react-native/icons/cloud';
import Network from 'lucide-react-native/icons/network';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import release from '../../../assets/about/release.json';
import { PatchedPanelsIllustration } from '../../component/canvas/PatchedPanelsIllustration';
import { AppText } from '../../component/controls/AppText';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { Screen } from '../../component/controls/Screen';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { ScrollColumn } from '../../component/controls/ScrollColumn';
import { MAX_CONTENT_WIDTH, SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { RootScreenProps } from '../../types/navigation';

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  const { translate } = useLocalization();
  return (
    <Screen>
      <ScreenHeader
        title={translate('about.title')}
        maxWidth={MAX_CONTENT_WIDTH}
        onBack={navigation.goBack}
      />
      <ScrollColumn>
        <View style={styles.identity}>
          <PatchedPanelsIllustration />
          <AppText variant="title" style={styles.name}>
            {translate('about.appName')}
          </AppText>
          <AppText selectable color="textSecondary">
            {translate('about.version', { version: release.version })}
          </AppText>
        </View>
        <RowGroup title={translate('about.privacy')}>
          <Row
            icon={ShieldCheck}
            title={translate('about.noCollection')}
            subtitle={translate('about.noCollectionText')}
          />
          <Row
            icon={Cloud}
            title={translate('about.storage')}
            subtitle={translate('about.storageText')}
          />
          <Row
            icon={Network}
            title={translate('about.router')}
            subtitle={translate('about.routerText')}
          />
        </RowGroup>
        <RowGroup title={translate('about.legal')}>
          <Row
            icon={Ruler}
            title={translate('about.catalogue')}
            subtitle={translate('about.catalogueText')}
          />
          <Row
            icon={Scale}
            title={translate('about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  name: { marginTop: SPACING.lg },
});
