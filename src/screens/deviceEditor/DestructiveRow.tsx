import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { Row, type RowProps } from '../../component/controls/Row';

export function DestructiveRow(props: Pick<RowProps, 'title' | 'onPress'>): ReactElement {
  return <Row {...props} icon={Trash2} iconColor="error" titleColor="error" hasChevron={false} />;
}
