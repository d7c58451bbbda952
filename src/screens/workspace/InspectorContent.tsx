import type { ReactElement } from 'react';

import type { InspectorTarget } from '../../types/workspace';
import { ProblemsInspector } from '../problems/ProblemsInspector';
import { SetupInspector } from './SetupInspector';
import { MissingTarget } from './MissingTarget';

/** Each content component renders an `InspectorPage`, or `MissingTarget` once its record is gone. */
export function InspectorContent({ target }: { target: InspectorTarget }): ReactElement {
  switch (target.kind) {
    case 'setup':
      return <SetupInspector />;
    case 'problems':
      return <ProblemsInspector />;
    default:
      return <MissingTarget />;
  }
}
