import { createGraph } from '../../../../dev/factories/graph';
import { createCable, createInstance } from '../../../../dev/factories/records';
import { STUDIO_DEVICE_IDS } from '../../../../dev/factories/studio';
import { containsPoint } from '../../canvas/rects';
import { positionNumberTags } from './numberTags';
import { fitSheetProjection, planSheets } from './planSheets';

const AREA = { xMm: 0, yMm: 0, widthMm: 270, heightMm: 160 };
const FONTS = { measureTextMm: (text, { sizeMm }) => text.length * 0.6 * sizeMm };

/** Each cable is [output number, input number]. */
function positionTags(cables) {
  const graph = createGraph({
    instances: [
      createInstance('First', STUDIO_DEVICE_IDS.router),
      createInstance('Second', STUDIO_DEVICE_IDS.router, { canvasYMm: 200 }),
    ],
    cables: cables.map(([output, input]) =>
      createCable(`First/sdi-out-${output}`, `Second/sdi-in-${input}`),
    ),
  });
  const [sheet] = planSheets(graph, AREA);
  const projection = fitSheetProjection(sheet, AREA);
  const panelRects = sheet.devices.map(({ bounds }) => projection.projectRect(bounds));
  const sourcePoint = projection.projectPoint(sheet.cables[0].from);
  return {
    tags: positionNumberTags(FONTS, sheet, projection, AREA, panelRects),
    panelRects,
    sourcePoint,
  };
}

it('centres a tag on its socket', () => {
  const { tags, sourcePoint } = positionTags([[1, 1]]);

  expect(tags[0]).toMatchObject(sourcePoint);
});

it('moves both tags of a double-patched socket off the panel', () => {
  const { tags, panelRects } = positionTags([
    [1, 1],
    [1, 5],
  ]);

  const displacedTags = tags.filter((tag) => !panelRects.some((rect) => containsPoint(rect, tag)));
  expect(displacedTags.map(({ lines }) => lines[0].text)).toEqual(['V001', 'V002']);
});
