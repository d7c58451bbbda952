import type { ReactElement } from 'react';

import { Button } from '../../component/controls/Button';
import { Sheet } from '../../component/controls/Sheet';
import type { SheetLayoutProps } from '../../component/controls/SheetLayout';
import { useLocalization } from '../../store/core/storeContext';

type NoticeDialogProps = Pick<SheetLayoutProps, 'title' | 'subtitle' | 'onClose' | 'children'>;

export function NoticeDialog(props: NoticeDialogProps): ReactElement {
  const { translate } = useLocalization();
  const footer = <Button label={translate('common.ok')} onPress={props.onClose} />;
  return <Sheet {...props} isDialog footer={footer} />;
}
