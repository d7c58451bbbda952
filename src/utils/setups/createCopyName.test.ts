import { createLocalization } from '../../../dev/factories/localization';
import { createCopyName } from './createCopyName';

const english = createLocalization();

it('numbers a further copy', () => {
  expect(createCopyName('Studio A', new Set(['Studio A copy']), english)).toBe('Studio A copy 2');
});

it('stays within 80 characters', () => {
  expect(createCopyName('a'.repeat(80), new Set(), english)).toBe(`${'a'.repeat(75)} copy`);
});
