import { createCustomDevice } from '../../../dev/factories/devices';
import { createCatalogue } from '../catalogue/createCatalogue';
import { drawPanel } from './drawPanel';
import { drawPanelOutline } from './drawPanelOutline';
import { createFootprintIndex, measureEdgeMarginMm } from './footprint';
import { measurePanelTextMm } from './measurePanelText';
import { getSocketFootprint } from './socketGeometry';

const CAPITAL_HEIGHT_RATIO = 0.7;

function createDevice(panelFields = {}, sockets = [{ id: 'in', label: 'SDI IN' }]) {
  const device = createCustomDevice('device', { sockets });
  return { ...device, panels: device.panels.map((panel) => ({ ...panel, ...panelFields })) };
}

function createRun(socketCount, labelPrefix) {
  return Array.from({ length: socketCount }, (_, index) => ({
    id: `in-${index + 1}`,
    label: `${labelPrefix} ${index + 1}`,
  }));
}

function createPlate(color, sizeMm) {
  return { kind: 'plate', xMm: 241.3, yMm: 22, widthMm: sizeMm, heightMm: sizeMm, color };
}

function drawRear(device) {
  return drawPanel(device, 'rear', 'full');
}

function listFillColors(drawing) {
  return drawing.paths.map((path) => path.fillColor);
}

describe('paths', () => {
  it('are drawn once for a device object', () => {
    const device = createDevice();

    expect(drawRear(device)).toBe(drawRear(device));
  });

  it('do not grow in number with the sockets', () => {
    const drawing = drawRear(createDevice({}, createRun(20, 'IN')));

    expect(drawing.paths).toHaveLength(drawRear(createDevice()).paths.length);
  });

  it('start with the faceplate colour', () => {
    expect(listFillColors(drawRear(createDevice({ faceplateColor: '#AA0000' })))[0]).toBe(
      '#AA0000',
    );
  });

  it('omit the faceplate colour on a panel with a picture', () => {
    const drawing = drawRear(createDevice({ faceplateColor: '#AA0000', imageId: 'image' }));

    expect(listFillColors(drawing)).not.toContain('#AA0000');
  });

  it('keep overlapping elements in file order', () => {
    const panelElements = [
      createPlate('#AA0000', 40),
      createPlate('#0000AA', 30),
      createPlate('#AA0000', 20),
    ];

    const colors = listFillColors(drawRear(createDevice({ panelElements })));

    expect(colors.slice(1, 4)).toEqual(['#AA0000', '#0000AA', '#AA0000']);
  });

  it.each([
    [1, 4],
    [0, 0],
  ])('give an empty panel of %d rack units %d ear holes', (rackUnits, expectedCount) => {
    const { paths } = drawPanel(createCustomDevice('device', { rackUnits }), 'front', 'dots');

    expect(paths.slice(1).flatMap((path) => path.pathData.match(/M/g))).toHaveLength(expectedCount);
  });

  it('are white in the line drawing', () => {
    const drawing = drawPanelOutline(
      createDevice({ panelElements: [createPlate('#AA0000', 40)] }),
      'rear',
    );

    expect(new Set(listFillColors(drawing))).toEqual(new Set(['#FFFFFF']));
  });
});

it('throws for a side without a panel', () => {
  expect(() => drawPanel(createDevice(), 'top', 'full')).toThrow('no panel with side top');
});

describe('socket labels', () => {
  it('are complete where there is room', () => {
    expect(drawRear(createDevice()).texts).toMatchObject([{ socketId: 'in', text: 'SDI IN' }]);
  });

  it('are shortened to their number in a dense run', () => {
    const { texts } = drawRear(
      createDevice({ widthMm: 100 }, createRun(3, 'MULTIVIEWMONITORINGOUTPUT')),
    );

    expect(texts.map(({ text }) => text)).toEqual(['1', '2', '3']);
  });

  it('name a socket with an unknown connector type', () => {
    const { texts } = drawRear(createDevice({}, [{ id: 'link', connectorTypeId: 'unknown' }]));

    expect(texts).toMatchObject([{ socketId: 'link' }]);
  });

  it.each([
    ['light on a dark faceplate', { faceplateColor: '#202020' }, '#E6E9EE'],
    ['dark on a light faceplate', { faceplateColor: '#E0E0E0' }, '#14171B'],
    ['dark on a light plate', { panelElements: [createPlate('#E0E0E0', 40)] }, '#14171B'],
  ])('are %s', (_description, panelFields, expectedColor) => {
    expect(drawRear(createDevice(panelFields)).texts[0].color).toBe(expectedColor);
  });

  it('are absent at the dots level of detail', () => {
    expect(drawPanel(createDevice(), 'rear', 'dots').texts).toEqual([]);
  });
});

describe('every bundled panel', () => {
  const catalogue = createCatalogue([]);
  const devices = catalogue.listDeviceHeaders().map(({ id }) => catalogue.findDevice(id));

  function listFailingPanels(isValid) {
    return devices.flatMap((device) =>
      device.panels
        .filter((panel) => !isValid(drawPanel(device, panel.side, 'full'), panel, device))
        .map((panel) => `${device.id} ${panel.side}`),
    );
  }

  function listLabelAreas(drawing) {
    return drawing.texts
      .filter((text) => text.socketId)
      .map((text) => ({
        ...text,
        widthMm: measurePanelTextMm(text.text, text.fontSizeMm),
        heightMm: text.fontSizeMm * CAPITAL_HEIGHT_RATIO,
      }));
  }

  it('has only absolute path commands with finite numbers', () => {
    expect(
      listFailingPanels(({ paths }) =>
        paths.every(({ pathData }) => /^M[MLAZ\d .-]+$/.test(pathData)),
      ),
    ).toEqual([]);
  });

  it('contains its labels', () => {
    const failingPanels = listFailingPanels((drawing, panel) =>
      listLabelAreas(drawing).every((label) => measureEdgeMarginMm(label, panel) >= 0),
    );

    expect(failingPanels).toEqual([]);
  });

  it('has no label that overlaps a socket or another label', () => {
    const failingPanels = listFailingPanels((drawing, panel, device) => {
      const labels = listLabelAreas(drawing);
      const sockets = device.sockets.filter((socket) => socket.panel === panel.side);
      const areas = createFootprintIndex([
        ...labels,
        ...sockets.map((socket) => getSocketFootprint(panel, socket)),
      ]);
      return labels.every((label) => areas.listOverlaps(label).every((area) => area === label));
    });

    expect(failingPanels).toEqual([]);
  });
});
