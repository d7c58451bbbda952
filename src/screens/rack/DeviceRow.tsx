import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../component/controls/Row';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { openInspector } from '../../store/core/workspaceCommands';
import type { DeviceContent } from '../../types/rack';
import { localizeModel } from '../../utils/catalogue/localizeName';
import { getContentRef } from '../../utils/rack/occupants';
import { ContentPreview } from './ContentPreview';

const PREVIEW_WIDTH = 72;
const PREVIEW_HEIGHT = 36;

/** A device in a list. It opens the device's details. */
export function DeviceRow({ content }: { content: DeviceContent }): ReactElement {
  const store = useAppStore();
  const { language } = useLocalization();
  return (
    <Row
      leading={
        <View style={styles.preview}>
          <ContentPreview content={content} maxWidth={PREVIEW_WIDTH} maxHeight={PREVIEW_HEIGHT} />
        </View>
      }
      title={content.instance.name}
      subtitle={content.device && localizeModel(content.device, language)}
      onPress={() => openInspector(store, getContentRef(content))}
    />
  );
}

const styles = StyleSheet.create({
  preview: { width: PREVIEW_WIDTH, alignItems: 'center' },
});
