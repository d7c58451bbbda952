import conferenceRoom from '../../../assets/templates/conferenceRoom.json';
import flypack from '../../../assets/templates/flypack.json';
import podcastStudio from '../../../assets/templates/podcastStudio.json';
import type { Catalogue, CatalogueDevice } from '../../types/catalogue';
import type { SetupGraph } from '../../types/graph';
import type { Language } from '../../types/preferences';
import {
  type MainsRegion,
  type RecordChange,
  type RecordMeta,
  type Setup,
  SETUP_CHILD_TYPES,
} from '../../types/records';
import type { PanelSide } from '../../types/socket';
import { type Template, type TemplateId, templateSchema } from '../../types/template';
import { planConnection } from '../cables/planConnection';
import { createCatalogue } from '../catalogue/createCatalogue';
import { localizeName } from '../catalogue/localizeName';
import { createSetupGraph } from '../graph/createSetupGraph';
import { findSocketNode } from '../graph/socketNodes';
import { DEFAULT_SETTINGS } from '../records/defaultRecords';
import { applyChanges, createRecordMeta, EMPTY_TABLES, putRecord } from '../records/recordChanges';
import { copySetupRecords, type SetupRecords } from '../setups/copySetupRecords';

const TEMPLATE_FILES: Record<TemplateId, unknown> = { flypack, podcastStudio, conferenceRoom };

const MAINS_OUTLET_IDS: Record<MainsRegion, string> = {
  europe: 'generic-mains-outlet-schuko',
  unitedKingdom: 'generic-mains-outlet-uk',
  northAmerica: 'generic-mains-outlet-nema',
  japan: 'generic-mains-outlet-nema',
  australia: 'generic-mains-outlet-au',
};

function listCabledPanelSides(
  template: Template,
  deviceKey: string,
  device: CatalogueDevice,
): PanelSide[] {
  const cabledKeys = new Set(template.cables.flatMap(({ from, to }) => [from, to]));
  const cabledSockets = device.sockets.filter(({ id }) => cabledKeys.has(`${deviceKey}/${id}`));
  return [...new Set(cabledSockets.map(({ panel }) => panel))];
}

/** Returns everything but the cables, with the template's keys as record ids. */
function createPlacedRecords(
  template: Template,
  setup: Setup,
  catalogue: Catalogue,
  language: Language,
): RecordChange[] {
  const createMeta = (key: string): RecordMeta & { setupId: string } => ({
    ...createRecordMeta(),
    id: key,
    setupId: setup.id,
  });
  const locations = template.locations.map((entry, order) =>
    putRecord('location', {
      ...createMeta(entry.key),
      name: localizeName(entry, language),
      distanceM: entry.distanceM,
      localRunM: entry.localRunM,
      isConfirmed: true,
      order,
    }),
  );
  const rackCases = template.cases.map((entry, order) =>
    putRecord('rackCase', {
      ...createMeta(entry.key),
      name: localizeName(entry, language),
      heightRU: entry.heightRU,
      depthMm: entry.depthMm,
      flipped: false,
      order,
      positionX: entry.positionX,
    }),
  );
  const rackItems = template.rackItems.map(({ key, caseKey, ...fields }) =>
    putRecord('rackItem', { ...createMeta(key), ...fields, caseId: caseKey }),
  );
  const instances = template.devices.map((entry) => {
    const { deviceId, containerKey, rackUnitTop, canvasMm } = entry;
    const device = catalogue.findDevice(
      deviceId === 'mains-outlet' ? MAINS_OUTLET_IDS[setup.mainsRegion] : deviceId,
    );
    if (!device) throw new Error(`The template refers to unknown deviceId ${deviceId}`);
    const findContainerKey = (containers: readonly { key: string }[]): string | undefined =>
      containers.find(({ key }) => key === containerKey)?.key;
    return putRecord('instance', {
      ...createMeta(entry.key),
      catalogueDeviceId: device.id,
      name: localizeName(entry, language),
      canvasXMm: canvasMm[0],
      canvasYMm: canvasMm[1],
      visiblePanelSides: listCabledPanelSides(template, entry.key, device),
      side: 'front',
      caseId: findContainerKey(template.cases),
      rackUnitTop,
      shelfId: findContainerKey(template.rackItems),
      locationId: findContainerKey(template.locations),
    });
  });
  return [...locations, ...rackCases, ...rackItems, ...instances];
}

function planTemplateCable(
  graph: SetupGraph,
  { from, to }: Template['cables'][number],
): RecordChange {
  const [fromNode, toNode] = [from, to].map((socketKey) => {
    const [instanceId = '', socketId = ''] = socketKey.split('/');
    return findSocketNode(graph, { instanceId, socketId });
  });
  const cable = fromNode && toNode && planConnection(graph, fromNode, toNode).cable;
  if (!cable) throw new Error(`The template cable from ${from} to ${to} is not valid`);
  return putRecord('cable', cable);
}

/** Returns the records of a new setup that has the fields of `emptySetup` and the template's content. */
export function expandTemplate(
  templateId: TemplateId,
  emptySetup: Setup,
  language: Language,
): SetupRecords {
  const template = templateSchema.parse(TEMPLATE_FILES[templateId]);
  const setup = { ...emptySetup, maxSdiRateGbps: template.maxSdiRateGbps };
  const catalogue = createCatalogue([]);
  let tables = applyChanges(
    EMPTY_TABLES,
    createPlacedRecords(template, setup, catalogue, language),
  );
  const createCurrentGraph = (): SetupGraph =>
    createSetupGraph({ setup, tables, catalogue, slackPercent: DEFAULT_SETTINGS.slackPercent });

  for (const entry of template.cables) {
    tables = applyChanges(tables, [planTemplateCable(createCurrentGraph(), entry)]);
  }

  const children = SETUP_CHILD_TYPES.flatMap((type) =>
    [...tables[type].values()].map((record) => putRecord(type, record)),
  );
  return copySetupRecords({ setup, children });
}
