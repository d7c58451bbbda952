import type { RouterMessage } from '../../types/router';

/** `ALLV` is the video layer of newer frames; `ALLA`, their audio layer, does not match. */
const TABLE_PATTERN = /^\(ALLV? ([^)]+)\)$/i;
/** A one-based input, prefixed when the output is muted (M), locked (L) or both (U). */
const FIELD_PATTERN = /^[MLU]?(\d{1,3})$/i;
const ERROR_PATTERN = /^\(ERR\d+\)$/i;

function parseTable(fields: readonly string[]): RouterMessage[] {
  const crosspoints = new Map<number, number>();
  for (const [outputIndex, field] of fields.entries()) {
    const match = FIELD_PATTERN.exec(field);
    if (!match) return [{ kind: 'error', reason: 'wrongProtocol' }];
    const inputNumber = Number(match[1]);
    if (inputNumber > 0) crosspoints.set(outputIndex, inputNumber - 1);
  }
  return [
    { kind: 'routerInfo', routerInfo: { outputCount: fields.length } },
    { kind: 'crosspoints', crosspoints },
  ];
}

/** Parses one line of Lightware LW2. Every reply to `{VC}` holds the whole table. */
export function parseLw2Line(line: string): RouterMessage[] {
  const tableText = TABLE_PATTERN.exec(line)?.[1];
  if (tableText) return parseTable(tableText.trim().split(/\s+/));
  if (ERROR_PATTERN.test(line)) return [{ kind: 'error', reason: 'queryRejected' }];
  // A frame can forward the replies to other controllers, which are also in parentheses.
  if (line === '' || line.startsWith('(')) return [];
  return [{ kind: 'error', reason: 'wrongProtocol' }];
}
