import { createSetup } from '../../../dev/factories/records';
import { MAINS_REGIONS } from '../../types/records';
import { TEMPLATE_IDS } from '../../types/template';
import { createCatalogue } from '../catalogue/createCatalogue';
import { createSetupGraph } from '../graph/createSetupGraph';
import { listSocketNodes } from '../graph/socketNodes';
import { getSocketFamily } from '../graph/socketSignals';
import { listSetupProblems } from '../problems/listSetupProblems';
import { applyChanges, EMPTY_TABLES } from '../records/recordChanges';
import { expandTemplate } from './expandTemplate';

function createTemplateGraph(templateId, { mainsRegion = 'europe', language = 'en' } = {}) {
  const { setup, children } = expandTemplate(templateId, createSetup({ mainsRegion }), language);
  return createSetupGraph({
    setup,
    tables: applyChanges(EMPTY_TABLES, children),
    catalogue: createCatalogue([]),
    slackPercent: 10,
  });
}

function isUnpowered(graph, instance) {
  const inletNodes = listSocketNodes(graph, instance).filter(
    ({ socket }) =>
      socket.poeDemandClass || (socket.direction === 'in' && getSocketFamily(socket) === 'power'),
  );
  return inletNodes.length > 0 && !inletNodes.some(({ key }) => graph.cablesBySocketKey.has(key));
}

describe.each(TEMPLATE_IDS)('template %s', (templateId) => {
  it.each(MAINS_REGIONS)('has no problem in mains region %s', (mainsRegion) => {
    const problems = listSetupProblems(createTemplateGraph(templateId, { mainsRegion }));

    expect(
      problems.map(({ kind, violations, check }) =>
        violations ? `${violations[0].ruleId} at ${check.toNode.instance.name}` : kind,
      ),
    ).toEqual([]);
  });

  it('powers every device that has a power inlet', () => {
    const graph = createTemplateGraph(templateId);

    expect(
      [...graph.instances.values()].filter((instance) => isUnpowered(graph, instance)),
    ).toEqual([]);
  });

  it('racks every rack device', () => {
    const { instances, catalogue, rackCases } = createTemplateGraph(templateId);

    const rackInstances = [...instances.values()].filter(
      ({ catalogueDeviceId }) => catalogue.findDevice(catalogueDeviceId).rackUnits > 0,
    );

    expect(rackInstances.filter(({ caseId }) => !rackCases.has(caseId))).toEqual([]);
  });
});

it('names the devices in German', () => {
  const { instances } = createTemplateGraph('flypack', { language: 'de' });

  expect([...instances.values()].map(({ name }) => name)).toContain('Regiemonitor');
});

it('shares no record id between two setups from one template', () => {
  const [firstIds, secondIds] = [1, 2].map(() =>
    expandTemplate('flypack', createSetup(), 'en').children.map(({ record }) => record.id),
  );

  expect(firstIds.filter((id) => secondIds.includes(id))).toEqual([]);
});
