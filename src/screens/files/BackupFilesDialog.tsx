import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../component/controls/AppText';
import { Banner } from '../../component/controls/Banner';
import { Button } from '../../component/controls/Button';
import { Sheet } from '../../component/controls/Sheet';
import { SPACING } from '../../component/theme/tokens';
import { useLocalization } from '../../store/core/storeContext';
import type { Backup } from '../../types/files';
import type { SharedFile } from '../../types/services';

interface BackupFilesDialogProps {
  backup: Backup;
  onShare: (file: SharedFile) => void;
  onClose: () => void;
}

/** Shown instead of the share sheet when a backup has several files or omits something. */
export function BackupFilesDialog({
  backup: { files, omittedNames },
  onShare,
  onClose,
}: BackupFilesDialogProps): ReactElement {
  const { translate } = useLocalization();
  const [nextFileIndex, setNextFileIndex] = useState(0);
  return (
    <Sheet isDialog title={translate('files.backup.saveTitle')} onClose={onClose}>
      {omittedNames.length > 0 && (
        <Banner
          tone="warning"
          title={translate('files.backup.omitted', { names: omittedNames.join(', ') })}
          message={translate('files.backup.omittedHint')}
        />
      )}
      {files.length > 1 && (
        <AppText color="textSecondary">{translate('files.backup.partsHint')}</AppText>
      )}
      <View style={styles.buttons}>
        {files.map((file, index) => (
          <Button
            key={file.fileName}
            icon={Share}
            variant={index === nextFileIndex ? 'primary' : 'secondary'}
            label={translate('files.backup.save', { count: files.length, partNumber: index + 1 })}
            onPress={() => {
              setNextFileIndex(index + 1);
              onShare(file);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.sm, paddingTop: SPACING.sm } });
