import type { ReactElement } from 'react';

import { useAppState } from '../../store/core/storeContext';
import { VIEW_COMPONENTS } from './viewComponents';

export function ActiveView(): ReactElement {
  const view = useAppState((state) => state.workspace.view);
  const ViewComponent = VIEW_COMPONENTS[view];
  return <ViewComponent />;
}
