import { createGraph } from '../../../dev/factories/graph';
import { createRackedSetup } from '../../../dev/factories/rack';
import { CABLE_COLORS } from '../../component/theme/colors';
import type { RackSide } from '../../types/records';
import { layoutCase } from '../rack/layoutCase';
import { drawCaseCables } from './drawCaseCables';

const COLORS = {
  ...CABLE_COLORS,
  warning: 'orange',
  error: 'red',
  outline: 'black',
  handle: 'white',
};
const graph = createGraph(createRackedSetup());

function countCurves(viewSide: RackSide, color: string) {
  const layout = layoutCase(graph, graph.rackCases.get('case')!, viewSide);
  const path = drawCaseCables(graph, layout, COLORS).paths.find(
    ({ strokeColor }) => strokeColor === color,
  );
  return path?.pathData.match(/C/g)?.length ?? 0;
}

it('draws the three video cables inside the case and the two that leave it', () => {
  expect(countCurves('rear', COLORS.video)).toBe(5);
});

it('draws no cable whose sockets face away from the viewer', () => {
  expect(countCurves('front', COLORS.video)).toBe(0);
});
