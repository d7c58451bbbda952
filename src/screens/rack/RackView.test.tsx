import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type { SetupContent } from '../../../dev/factories/graph';
import {
  createRackedSetup,
  createMountedInstance,
  RACK_DEVICE_IDS,
} from '../../../dev/factories/rack';
import { createRackCase } from '../../../dev/factories/records';
import { pressControl, renderInWorkspace } from '../../../dev/factories/renderWithProviders';
import { createTestStore } from '../../../dev/factories/store';
import { updateRackView } from '../../store/rack/rackViewCommands';
import { MAX_BITMAP_BYTES } from '../../utils/canvas/scene/budgets';
import { sumBy } from '../../utils/collections/sumBy';
import { RackView } from './RackView';

const PIXELS_PER_POINT = 3;
const BYTES_PER_PIXEL = 4;

async function fireLayout(testId: string, height: number) {
  for (const view of screen.queryAllByTestId(testId, { includeHiddenElements: true })) {
    await fireEvent(view, 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
    });
  }
}

async function renderOnPhone(content: SetupContent, pageId?: string) {
  const store = await createTestStore(content);
  updateRackView(store, { pageId });
  await renderInWorkspace(<RackView />, store);
  await fireLayout('rack-pager', 520);
  await fireLayout('case-scroll-view', 450);
  return store;
}

function listNativeViews(typePrefix: string) {
  return screen.container.queryAll(({ type }) => type.startsWith(typePrefix));
}

/** An icon has its own size, and a drawing fills its parent view. */
function measureSvgArea({ props, parent }) {
  if (props.bbWidth !== '100%') return props.bbWidth * props.bbHeight;
  const { width, height } = StyleSheet.flatten(parent.props.style);
  return width * height;
}

function getHeight(label: string) {
  return StyleSheet.flatten(screen.getByLabelText(label).props.style).height;
}

describe('the sheet for a new case', () => {
  beforeEach(async () => {
    await renderOnPhone({});
    await pressControl('Add case');
    await fireEvent.changeText(screen.getByLabelText('Height'), '49');
  });

  it('refuses 49 RU at the field', async () => {
    await pressControl('Add case');

    expect(screen.getByText('Enter a value from 1 to 48.')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await pressControl('Close');

    expect(screen.getByLabelText('Keep editing')).toBeOnTheScreen();
  });
});

it('racks a device with two taps', async () => {
  await renderOnPhone(createRackedSetup());

  await pressControl(/^Place Patch panel/);
  await pressControl('Place at U 9');

  expect(screen.getByLabelText('Patch panel, U 9')).toBeOnTheScreen();
});

it('makes a slot 44 points high during a tap placement', async () => {
  await renderOnPhone(createRackedSetup());

  await pressControl(/^Place Patch panel/);

  expect(getHeight('Place at U 9')).toBeCloseTo(44);
});

it('makes a 1 U device 44 points high on request', async () => {
  await renderOnPhone(createRackedSetup());

  await pressControl('Enlarge the units');

  expect(getHeight('Router, U 10')).toBeCloseTo(44);
});

it('says that a full case has no free slot', async () => {
  await renderOnPhone({
    rackCases: [createRackCase({ id: 'case', heightRU: 1 })],
    instances: [createMountedInstance('Router', RACK_DEVICE_IDS.router, 1)],
  });
  await pressControl('Shelves & blanks');

  await pressControl(/^Place Drawer/);

  expect(screen.getByText('No free slot here')).toBeOnTheScreen();
});

it('shows a refusal until the setup changes', async () => {
  await renderOnPhone(createRackedSetup());
  await pressControl(/^Place Patch panel/);
  await pressControl('U 8 is taken by Switcher');
  expect(screen.getByText('U 8 is taken by Switcher')).toBeOnTheScreen();

  await pressControl('Flip case');

  expect(screen.queryByText('U 8 is taken by Switcher')).toBeNull();
});

it('confirms the assumed distances of a location', async () => {
  const content = createRackedSetup();
  await renderOnPhone(content, content.locations?.[0]?.id);

  await pressControl('Confirm');

  expect(screen.queryByText('Distances are assumed')).toBeNull();
});

describe('with the rear of eleven full 48 RU cases', () => {
  beforeEach(async () => {
    const rackCases = Array.from({ length: 11 }, (_, order) =>
      createRackCase({ id: `case-${order}`, heightRU: 48, order }),
    );
    const instances = rackCases.flatMap(({ id: caseId }) =>
      Array.from({ length: 48 }, (_, index) =>
        createMountedInstance(`${caseId}-${index}`, RACK_DEVICE_IDS.switcher, index + 1, {
          caseId,
        }),
      ),
    );
    const store = await renderOnPhone({ rackCases, instances }, 'case-5');
    await act(() => updateRackView(store, { viewSide: 'rear', areCablesVisible: true }));
    await fireEvent.scroll(screen.getByTestId('case-scroll-view'), {
      nativeEvent: { contentOffset: { x: 0, y: 500 } },
    });
  });

  it('mounts at most 1,500 drawing elements', () => {
    const elementCount = listNativeViews('RNSVG').length;
    expect(elementCount).toBeGreaterThan(100);
    expect(elementCount).toBeLessThanOrEqual(1500);
  });

  it('keeps all bitmaps together within the budget', () => {
    const areaInPoints = sumBy(listNativeViews('RNSVGSvgView'), measureSvgArea);
    expect(areaInPoints * PIXELS_PER_POINT ** 2 * BYTES_PER_PIXEL).toBeLessThan(MAX_BITMAP_BYTES);
  });
});
