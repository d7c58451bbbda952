import type { SetupGraph } from '../../types/graph';
import type { Localization } from '../../types/localization';
import { MAX_CASE_HEIGHT_RU, type RackCase } from '../../types/records';
import { type NumberRange, parseNumber, type ParseResult, rejectInput } from '../format/parseInput';
import { putRecord } from '../records/recordChanges';
import { checkRackChanges } from './conflicts';
import { describeRefusal } from './describeIssue';

export const CASE_RANGES = {
  heightRU: { minimum: 1, maximum: MAX_CASE_HEIGHT_RU, isInteger: true },
  depthMm: { minimum: 50, maximum: 2000, isInteger: true },
} satisfies Record<string, NumberRange>;

/** Parses a new height or depth, and rejects one that the contents of `rackCase` would not fit. */
export function parseCaseDimension(
  text: string,
  {
    graph,
    rackCase,
    field,
  }: { graph: SetupGraph; rackCase: RackCase; field: keyof typeof CASE_RANGES },
  localization: Localization,
): ParseResult<number> {
  const result = parseNumber(text, CASE_RANGES[field], localization);
  if (!result.isValid) return result;
  const change = putRecord('rackCase', { ...rackCase, [field]: result.value });
  const { conflict } = checkRackChanges(graph, [change]);
  if (!conflict) return result;
  const { title, detail } = describeRefusal(conflict, localization);
  return rejectInput(detail ?? title);
}
