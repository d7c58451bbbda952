import type { Fix, FixSubject } from '../../types/fixes';
import type { SocketNode } from '../../types/graph';
import type { Localization } from '../../types/localization';
import type { Cable, DeviceInstance, RecordChange } from '../../types/records';
import type { ConnectionCheck } from '../../types/rules';
import type { Socket } from '../../types/socket';
import { assignUniqueNumber, planConnection } from '../cables/planConnection';
import { createInstances } from '../canvas/createInstances';
import { previewChanges } from '../graph/createSetupGraph';
import { getSocketNodesById } from '../graph/socketNodes';
import { findMainSignal } from '../graph/socketSignals';
import { findDevicePosition } from '../length/cableEndpoints';
import { createRecordMeta, putRecord } from '../records/recordChanges';
import { checkCable } from '../rules/checkConnection';
import { getSubjectOptions, isResolved } from './fixSubjects';
import { listCandidateConversions } from './listCandidateConversions';
import type { Conversion } from './listConversions';

const MAX_CONVERTER_COUNT = 3;

interface Insertion {
  instance: DeviceInstance;
  cables: readonly Cable[];
}

/** A converter may leave the subject's other warnings, but must not add one. */
function isValidLeg(subject: FixSubject, legCheck: ConnectionCheck | undefined): boolean {
  const knownRuleIds = ['socket-occupied', ...subject.check.violations.map(({ ruleId }) => ruleId)];
  const hasNewViolation = legCheck?.violations.some(({ ruleId }) => !knownRuleIds.includes(ruleId));
  return isResolved(subject, legCheck) && !hasNewViolation;
}

function getMaxRunM({ signalTypeIds }: Socket): number {
  const signal = findMainSignal(signalTypeIds);
  return signal?.errorAboveM ?? signal?.warningAboveM ?? Infinity;
}

/** The signal with the longer reach covers the distance, so the converter stands at the other end. */
function selectAnchorNode(check: ConnectionCheck): SocketNode {
  const isSourceLimited = getMaxRunM(check.sourceSocket) <= getMaxRunM(check.destinationSocket);
  return isSourceLimited && check.family !== 'power' ? check.fromNode : check.toNode;
}

/** The instance has no name and no canvas position yet, since finding free space is slow. */
function createDraftInstance(
  { graph }: FixSubject,
  { device }: Conversion,
  anchorNode: SocketNode,
): DeviceInstance {
  const position = findDevicePosition(graph, anchorNode.instance);
  return {
    ...createRecordMeta(),
    setupId: graph.setup.id,
    catalogueDeviceId: device.id,
    name: '',
    canvasXMm: 0,
    canvasYMm: 0,
    visiblePanelSides: [],
    side: 'front',
    locationId: position?.kind === 'location' ? position.location.id : undefined,
  };
}

function listChanges({ instance, cables }: Insertion): RecordChange[] {
  return [putRecord('instance', instance), ...cables.map((cable) => putRecord('cable', cable))];
}

/**
 * Plans the converter in the location of `anchorNode`. The leg to the other end covers the distance,
 * so it takes over the stored cable and an entered length.
 */
function planInsertion(
  subject: FixSubject,
  conversion: Conversion,
  anchorNode: SocketNode,
): Insertion | undefined {
  const { graph, check } = subject;
  const instance = createDraftInstance(subject, conversion, anchorNode);
  const nodesById = getSocketNodesById(instance, conversion.device);
  const inputNode = nodesById.get(conversion.inputSocket.id);
  const outputNode = nodesById.get(conversion.outputSocket.id);
  if (!inputNode || !outputNode) return undefined;

  const isAtSource = anchorNode === check.fromNode;
  const runOptions = getSubjectOptions(subject);
  const inputLeg = planConnection(graph, check.fromNode, inputNode, isAtSource ? {} : runOptions);
  if (!inputLeg.cable || !isValidLeg(subject, inputLeg.check)) return undefined;
  const outputLeg = planConnection(graph, outputNode, check.toNode, isAtSource ? runOptions : {});
  if (!outputLeg.cable || !isValidLeg(subject, outputLeg.check)) return undefined;

  const outputCable = assignUniqueNumber(outputLeg.cable, outputLeg.check.family, [inputLeg.cable]);
  const insertion = { instance, cables: [inputLeg.cable, outputCable] };
  const fixedGraph = previewChanges(graph, listChanges(insertion));
  const isValid = insertion.cables.every((cable) =>
    isValidLeg(subject, checkCable(fixedGraph, cable)),
  );
  return isValid ? insertion : undefined;
}

/** "Insert converter": the simplest devices whose internal routes make the connection valid. */
export function listConverterFixes(subject: FixSubject, localization: Localization): Fix[] {
  const { graph, check } = subject;
  const fixesByDeviceId = new Map<string, Fix>();
  for (const conversion of listCandidateConversions(subject)) {
    const { device } = conversion;
    if (fixesByDeviceId.has(device.id)) continue;
    const insertion = planInsertion(subject, conversion, selectAnchorNode(check));
    if (!insertion) continue;

    const { id, locationId } = insertion.instance;
    const [namedInstance = insertion.instance] = createInstances(
      graph,
      [{ catalogueDeviceId: device.id, count: 1 }],
      localization,
    );
    const changes = listChanges({ ...insertion, instance: { ...namedInstance, id, locationId } });
    fixesByDeviceId.set(device.id, {
      id: `insertConverter/${device.id}`,
      kind: 'insertConverter',
      device,
      changes,
    });
    if (fixesByDeviceId.size === MAX_CONVERTER_COUNT) break;
  }
  return [...fixesByDeviceId.values()];
}
