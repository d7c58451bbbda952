import type { ReactElement } from 'react';

import type { InspectorTarget } from '../../types/workspace';
import { CableInspector } from '../inspector/CableInspector';
import { DeviceInspector } from '../inspector/DeviceInspector';
import { RefusalInspector } from '../inspector/RefusalInspector';
import { RepeatInspector } from '../inspector/RepeatInspector';
import { SocketInspector } from '../inspector/SocketInspector';
import { ProblemsInspector } from '../problems/ProblemsInspector';
import { CaseInspector } from '../rack/CaseInspector';
import { LocationInspector } from '../rack/LocationInspector';
import { RackItemInspector } from '../rack/RackItemInspector';
import { SetupInspector } from './SetupInspector';

/** Each content component renders an `InspectorPage`, or `MissingTarget` once its record is gone. */
export function InspectorContent({ target }: { target: InspectorTarget }): ReactElement {
  switch (target.kind) {
    case 'device':
      return <DeviceInspector instanceId={target.instanceId} />;
    case 'socket':
      return <SocketInspector socketRef={target.socketRef} />;
    case 'cable':
      return <CableInspector cableId={target.cableId} />;
    case 'repeat':
      return <RepeatInspector cableId={target.cableId} />;
    case 'refusal':
      return <RefusalInspector target={target} />;
    case 'rackCase':
      return <CaseInspector caseId={target.caseId} />;
    case 'rackItem':
      return <RackItemInspector rackItemId={target.rackItemId} />;
    case 'location':
      return <LocationInspector locationId={target.locationId} />;
    case 'setup':
      return <SetupInspector />;
    case 'problems':
      return <ProblemsInspector />;
  }
}
