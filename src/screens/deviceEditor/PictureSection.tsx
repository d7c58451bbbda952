import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Banner } from '../../component/controls/Banner';
import { Icon } from '../../component/controls/Icon';
import { Row } from '../../component/controls/Row';
import { RowGroup } from '../../component/controls/RowGroup';
import { Section } from '../../component/controls/Section';
import { SPACING } from '../../component/theme/tokens';
import { useAppStore, useLocalization } from '../../store/core/storeContext';
import { useEditor } from '../../store/deviceEditor/editorContext';
import { pickPicture } from '../../store/deviceEditor/toolCommands';
import type { Panel } from '../../types/catalogue';
import type { ImageFailure } from '../../types/deviceEditor';
import type { ImageSource } from '../../types/services';
import { getPanelRect } from '../../utils/deviceEditor/socketPositions';
import { DestructiveRow } from './DestructiveRow';
import { Tile } from './Tile';

const IMAGE_SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'library', icon: Images },
] as const;

interface PictureSectionProps {
  panel: Panel;
  onRemove: () => void;
}

export function PictureSection({ panel, onRemove }: PictureSectionProps): ReactElement {
  const store = useAppStore();
  const editor = useEditor();
  const { translate } = useLocalization();
  const [failure, setFailure] = useState<ImageFailure>();
  const [isPicking, setIsPicking] = useState(false);
  const { imageId, imageFrame = getPanelRect(panel) } = panel;

  async function pickFrom(source: ImageSource): Promise<void> {
    setIsPicking(true);
    setFailure(await pickPicture(store, editor, source).catch(() => 'unreadable' as const));
    setIsPicking(false);
  }

  const settingsAction = {
    label: translate('editor.picture.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  return (
    <Section footnote={imageId ? undefined : translate('editor.picture.hint')}>
      <View style={styles.content}>
        {failure && (
          <Banner
            tone="error"
            title={translate(`editor.picture.${failure}.title`)}
            message={translate(`editor.picture.${failure}.message`)}
            action={failure === 'permissionDenied' ? settingsAction : undefined}
          />
        )}
        <View style={styles.sources}>
          {IMAGE_SOURCES.map(({ source, icon }) => (
            <Tile
              key={source}
              label={translate(`editor.picture.${source}`)}
              isDisabled={isPicking}
              onPress={() => void pickFrom(source)}
            >
              <Icon icon={icon} size={28} />
            </Tile>
          ))}
        </View>
        {imageId ? (
          <RowGroup>
            <Row
              icon={Crop}
              title={translate('editor.title.picture')}
              onPress={() => editor.setState({ tool: { kind: 'picture', imageId, imageFrame } })}
            />
            <DestructiveRow title={translate('editor.picture.remove')} onPress={onRemove} />
          </RowGroup>
        ) : null}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  sources: { flexDirection: 'row', gap: SPACING.sm },
});
