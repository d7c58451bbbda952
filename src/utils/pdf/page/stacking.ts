import { sumBy } from '../../collections/sumBy';

interface Block {
  heightMm: number;
}

export function sumHeightsMm(blocks: readonly Block[]): number {
  return sumBy(blocks, ({ heightMm }) => heightMm);
}

/** Splits `blocks` into runs of at most `maxHeightMm`. A taller block gets a run of its own. */
export function chunkByHeight<Item extends Block>(
  blocks: readonly Item[],
  maxHeightMm: number,
): Item[][] {
  let chunk: Item[] = [];
  let heightMm = 0;
  const chunks = [chunk];
  for (const block of blocks) {
    if (chunk.length > 0 && heightMm + block.heightMm > maxHeightMm) {
      chunk = [];
      heightMm = 0;
      chunks.push(chunk);
    }
    chunk.push(block);
    heightMm += block.heightMm;
  }
  return chunks;
}

/** Moves ordered blocks apart vertically until none overlap and all are within the limits. */
export function spreadBlocks<Item extends Block & { yMm: number }>(
  blocks: readonly Item[],
  topMm: number,
  bottomMm: number,
): Item[] {
  let minYMm = topMm;
  const movedBlocks = blocks.map((block) => {
    const yMm = Math.max(block.yMm, minYMm);
    minYMm = yMm + block.heightMm;
    return { ...block, yMm };
  });
  let maxYMm = bottomMm;
  for (const block of [...movedBlocks].reverse()) {
    block.yMm = Math.min(block.yMm, maxYMm - block.heightMm);
    maxYMm = block.yMm;
  }
  return movedBlocks;
}
