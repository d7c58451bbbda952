import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import licenses from '../../../assets/about/licenses.json';
import { AppText } from '../../component/controls/AppText';
import { CardSegment } from '../../component/controls/CardSegment';
import { Row } from '../../component/controls/Row';
import { Screen } from '../../component/controls/Screen';
import { ScreenHeader } from '../../component/controls/ScreenHeader';
import { Sheet } from '../../component/controls/Sheet';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { RootScreenProps } from '../../types/navigation';

type Notice = (typeof licenses.notices)[number];

function getNoticeText({ paragraphIndices }: Notice): string {
  return paragraphIndices.map((index) => licenses.paragraphs[index]).join('\n\n');
}

export function LicensesScreen({ navigation }: RootScreenProps<'Licenses'>): ReactElement {
  const { translate } = useLocalization();
  const insets = useSafeAreaInsets();
  const [openNotice, setOpenNotice] = useState<Notice>();
  return (
    <Screen>
      <ScreenHeader
        title={translate('about.licenses')}
        maxWidth={MAX_CONTENT_WIDTH}
        onBack={navigation.goBack}
      />
      <View style={styles.column}>
        <FlashList
          data={licenses.notices}
          keyExtractor={({ name }) => name}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === licenses.notices.length - 1}>
              <Row title={item.name} subtitle={item.license} onPress={() => setOpenNotice(item)} />
            </CardSegment>
          )}
          contentContainerStyle={{
            paddingHorizontal: SCREEN_MARGIN,
            paddingBottom: insets.bottom + SCREEN_MARGIN,
          }}
        />
      </View>
      {openNotice && (
        <Sheet
          title={openNotice.name}
          subtitle={openNotice.license}
          onClose={() => setOpenNotice(undefined)}
        >
          <AppText selectable variant="secondary" color="text">
            {getNoticeText(openNotice) ||
              translate('about.noLicenseText', { license: openNotice.license })}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
