import flypack from '../../assets/templates/flypack.json';
import type { Language } from '../../src/types/preferences';
import { MAX_NAME_LENGTH, type RecordChange } from '../../src/types/records';
import type { TemplateId } from '../../src/types/template';
import { localizeName } from '../../src/utils/catalogue/localizeName';
import { applyChanges, EMPTY_TABLES, putRecord } from '../../src/utils/records/recordChanges';
import { expandTemplate } from '../../src/utils/templates/expandTemplate';
import type { SetupContent } from '../factories/graph';
import { createLocalization } from '../factories/localization';
import { createCable, createInstance, createSetup, createStockItem } from '../factories/records';
import { createWiredStudio } from '../factories/studio';

const LONG_NAME_SUFFIX =
  ' Außenübertragung Landesfunkhaus Niedersachsen, Hauptbühne und Nebenschauplätze';
const LONG_NAME_KEYS = ['setup', 'video', 'stage', 'router', 'camera-2'];
const NAMED_ENTRIES = [
  { key: 'setup', name: 'Studio A' },
  { key: 'floor-monitor', name: 'Floor monitor', nameDe: 'Studiomonitor' },
  { key: 'patch-panel', name: 'Patch panel', nameDe: 'Steckfeld' },
  ...flypack.devices,
  ...flypack.cases,
  ...flypack.locations,
];

/** The setups that the scenes show, named in the language and length of one condition. */
export class SceneContent {
  constructor(
    readonly language: Language,
    private readonly hasLongNames: boolean,
  ) {}

  /** `key` is that of an entry in `NAMED_ENTRIES`. */
  getName(key: string): string {
    const entry = NAMED_ENTRIES.find((candidate) => candidate.key === key);
    if (!entry) throw new Error(`No named entry with key ${key}`);
    const name = localizeName(entry, this.language);
    return this.hasLongNames && LONG_NAME_KEYS.includes(key)
      ? (name + LONG_NAME_SUFFIX).slice(0, MAX_NAME_LENGTH)
      : name;
  }

  createTemplateChanges(templateId: TemplateId): RecordChange[] {
    const name = createLocalization(this.language).translate(`templates.${templateId}.name`);
    const { setup, children } = expandTemplate(templateId, createSetup({ name }), this.language);
    return [putRecord('setup', setup), ...children];
  }

  /** The flypack template, with free units, two unracked devices, one faulty cable and some stock. */
  createRackedSetup(): SetupContent {
    const { setup, children } = expandTemplate('flypack', createSetup(), 'en');
    const tables = applyChanges(EMPTY_TABLES, children);
    const instances = [...tables.instance.values()];
    const routerId = instances.find(({ name }) => name === 'Router')?.id;
    const setupId = setup.id;
    const canvasYMm = Math.max(...instances.map((instance) => instance.canvasYMm)) + 200;
    return {
      setup: { ...setup, name: this.getName('setup') },
      locations: this.localizeNames([...tables.location.values()]),
      rackCases: this.localizeNames([...tables.rackCase.values()]),
      rackItems: [...tables.rackItem.values()].filter(({ kind }) => kind !== 'blank'),
      instances: this.localizeNames([
        ...instances,
        createInstance('Floor monitor', 'generic-display', { setupId, canvasYMm }),
        createInstance('Patch panel', 'generic-bnc-patch-panel-24', {
          setupId,
          canvasXMm: 600,
          canvasYMm,
        }),
      ]),
      cables: [
        ...tables.cable.values(),
        createCable(`${routerId}/sdi-out-9`, 'Floor monitor/hdmi-in-1', {
          setupId,
          cableNumber: 'V019',
        }),
      ],
      stockItems: [
        createStockItem({ lengthM: 0.5, quantity: 12 }),
        createStockItem({ lengthM: 2, quantity: 1 }),
        createStockItem({ lengthM: 50, quantity: 8 }),
        createStockItem({ cableTypeId: 'ethernet', lengthM: 1, quantity: 6 }),
      ],
    };
  }

  /** Three devices, so that each socket is large enough to drag from. */
  createStudio(): SetupContent {
    const { instances, cables } = createWiredStudio();
    const names = ['camera-2', 'router', 'floor-monitor'].map((key) => this.getName(key));
    return {
      setup: { name: this.getName('setup') },
      instances: instances.map((instance, index) => ({ ...instance, name: names[index]! })),
      cables,
    };
  }

  private localizeNames<Named extends { name: string }>(records: Named[]): Named[] {
    return records.map((record) => {
      const entry = NAMED_ENTRIES.find(({ name }) => name === record.name);
      return entry ? { ...record, name: this.getName(entry.key) } : record;
    });
  }
}
