import type { Localization } from '../../types/localization';
import { truncateName } from '../format/truncateName';

/** Returns "Name copy", "Name copy 2" and so on, shortening `name` to keep the length limit. */
export function createCopyName(
  name: string,
  usedNames: ReadonlySet<string>,
  { translate }: Pick<Localization, 'translate'>,
): string {
  const copyWord = translate('setups.copySuffix');
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ` ${copyWord}` : ` ${copyWord} ${copyNumber}`;
    const copyName = truncateName(name, suffix);
    if (!usedNames.has(copyName)) return copyName;
  }
}
