import type { SocketNode } from '../../types/graph';
import type { ConnectionCheck } from '../../types/rules';
import { joinLabelWords } from './lineBreaks';

const NAME_PREFIX_LENGTH = 19;
const NAME_SUFFIX_LENGTH = 6;

/** Drops the middle of a long `name`, because numbered devices differ at the end. */
function shortenName(name: string): string {
  const characters = [...name];
  const excessCount = characters.length - NAME_PREFIX_LENGTH - NAME_SUFFIX_LENGTH;
  if (excessCount > 1) characters.splice(NAME_PREFIX_LENGTH, excessCount, '…');
  return characters.join('');
}

/** Names a socket in about one line, so that a sheet's subtitle does not clip its label. */
export function formatSocketSubtitle({ instance, socket }: SocketNode): string {
  return `${shortenName(instance.name)} · ${joinLabelWords(socket.label)}`;
}

export function formatConnectionSubtitle({ fromNode, toNode }: ConnectionCheck): string {
  return `${formatSocketSubtitle(fromNode)} → ${formatSocketSubtitle(toNode)}`;
}
