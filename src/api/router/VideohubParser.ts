import type { ProtocolParser, RouterMessage } from '../../types/router';

const PREAMBLE_HEADER = 'PROTOCOL PREAMBLE:';
const SUPPORTED_VERSION_PATTERN = /^2\.\d/;
const ROUTE_PATTERN = /^(\d+)\s+(\S+)$/;
/** Hardware has at most 288 ports a side, but software that imitates a Videohub can have more. */
const MAX_PORT_COUNT = 10_000;
export const MAX_BLOCK_LENGTH = 1024 * 1024;

const WRONG_PROTOCOL: RouterMessage = { kind: 'error', reason: 'wrongProtocol' };

interface Block {
  header: string;
  lines: string[];
  characterCount: number;
}

interface PortCounts {
  inputCount: number;
  mainOutputCount: number;
  monitoringOutputCount: number;
}

/** Returns the value of the line `Key: value`. `key` is in lower case; firmware varies in case. */
function findValue(lines: readonly string[], key: string): string | undefined {
  const prefix = `${key}:`;
  const matchingLine = lines.find((line) => line.toLowerCase().startsWith(prefix));
  return matchingLine?.slice(prefix.length).trim();
}

/** An update of the device block holds only the changed keys, so the others keep their values. */
function parsePortCounts(lines: readonly string[], previous?: PortCounts): PortCounts | undefined {
  const counts = {
    inputCount: Number(findValue(lines, 'video inputs') ?? previous?.inputCount),
    mainOutputCount: Number(findValue(lines, 'video outputs') ?? previous?.mainOutputCount),
    monitoringOutputCount: Number(
      findValue(lines, 'video monitoring outputs') ?? previous?.monitoringOutputCount ?? 0,
    ),
  };
  const isValid = Object.values(counts).every(
    (count) => Number.isInteger(count) && count >= 0 && count <= MAX_PORT_COUNT,
  );
  return isValid ? counts : undefined;
}

function isSameSize(first: PortCounts, second: PortCounts): boolean {
  return (
    first.inputCount === second.inputCount &&
    first.mainOutputCount === second.mainOutputCount &&
    first.monitoringOutputCount === second.monitoringOutputCount
  );
}

/** Parses the Blackmagic Videohub Ethernet Protocol. A block takes effect at its closing empty line. */
export class VideohubParser implements ProtocolParser {
  private block: Block | undefined;
  private hasPreamble = false;
  private modelName: string | undefined;
  private counts: PortCounts | undefined;
  private isDumpComplete = false;
  private readonly crosspoints = new Map<number, number>();
  private readonly monitoringCrosspoints = new Map<number, number>();
  /** Includes the main outputs that were reported with an invalid input. */
  private readonly reportedOutputIndices = new Set<number>();

  parseLine(line: string): RouterMessage[] {
    const { block } = this;
    if (line === '') {
      this.block = undefined;
      return block ? this.parseBlock(block) : [];
    }
    if (block) {
      block.lines.push(line);
      block.characterCount += line.length;
      return block.characterCount > MAX_BLOCK_LENGTH ? [WRONG_PROTOCOL] : [];
    }
    const header = line.toUpperCase();
    if (!this.hasPreamble && header !== PREAMBLE_HEADER) return [WRONG_PROTOCOL];
    this.block = { header, lines: [], characterCount: 0 };
    return [];
  }

  private parseBlock({ header, lines }: Block): RouterMessage[] {
    switch (header) {
      case PREAMBLE_HEADER:
        return this.parsePreamble(lines);
      case 'VIDEOHUB DEVICE:':
      case 'MULTIVIEW DEVICE:':
        return this.parseDevice(lines);
      case 'VIDEO OUTPUT ROUTING:':
        return this.parseRouting(lines, 'main');
      case 'VIDEO MONITORING OUTPUT ROUTING:':
        return this.parseRouting(lines, 'monitoring');
      case 'END PRELUDE:':
        return this.counts ? this.reportTable() : [WRONG_PROTOCOL];
      case 'ACK':
      case 'NAK':
        // A reply confirms the table, so it does not count while a dump is incomplete.
        return this.isDumpComplete ? [{ kind: 'keepAliveReply' }] : [];
      default:
        // Other Blackmagic products send the same preamble, followed by their own device block.
        return !this.counts && header.endsWith(' DEVICE:') ? [WRONG_PROTOCOL] : [];
    }
  }

  private parsePreamble(lines: readonly string[]): RouterMessage[] {
    this.hasPreamble = true;
    const isSupported = SUPPORTED_VERSION_PATTERN.test(findValue(lines, 'version') ?? '');
    return isSupported ? [] : [{ kind: 'error', reason: 'unsupportedVersion' }];
  }

  private parseDevice(lines: readonly string[]): RouterMessage[] {
    const presence = findValue(lines, 'device present')?.toLowerCase() ?? 'true';
    if (presence !== 'true') {
      return [{ kind: 'error', reason: presence.endsWith('update') ? 'needsUpdate' : 'noRouter' }];
    }
    const counts = parsePortCounts(lines, this.counts);
    if (!counts) return [WRONG_PROTOCOL];
    if (this.counts && !isSameSize(counts, this.counts)) this.clearTable();
    this.counts = counts;
    this.modelName = findValue(lines, 'model name') ?? this.modelName;
    const routerInfo = {
      modelName: this.modelName,
      inputCount: counts.inputCount,
      outputCount: counts.mainOutputCount + counts.monitoringOutputCount,
    };
    return [{ kind: 'routerInfo', routerInfo }];
  }

  private parseRouting(
    lines: readonly string[],
    outputKind: 'main' | 'monitoring',
  ): RouterMessage[] {
    if (!this.counts) return [WRONG_PROTOCOL];
    const { inputCount, mainOutputCount, monitoringOutputCount } = this.counts;
    const isMain = outputKind === 'main';
    const table = isMain ? this.crosspoints : this.monitoringCrosspoints;
    const outputCount = isMain ? mainOutputCount : monitoringOutputCount;
    const outputOffset = isMain ? 0 : mainOutputCount;

    for (const line of lines) {
      const match = ROUTE_PATTERN.exec(line);
      if (!match || Number(match[1]) >= outputCount) continue;
      const outputIndex = outputOffset + Number(match[1]);
      const inputIndex = Number(match[2]);
      const isValidInput =
        Number.isInteger(inputIndex) && inputIndex >= 0 && inputIndex < inputCount;
      if (isValidInput) table.set(outputIndex, inputIndex);
      else table.delete(outputIndex);
      if (isMain) this.reportedOutputIndices.add(outputIndex);
    }
    // Firmware before protocol 2.8 may send no END PRELUDE, so a full table also ends the dump.
    const hasEveryOutput = this.reportedOutputIndices.size === mainOutputCount;
    return this.isDumpComplete || hasEveryOutput ? this.reportTable() : [];
  }

  private reportTable(): RouterMessage[] {
    this.isDumpComplete = true;
    const { crosspoints, monitoringCrosspoints } = this;
    return [{ kind: 'crosspoints', crosspoints, monitoringCrosspoints }];
  }

  private clearTable(): void {
    this.isDumpComplete = false;
    this.crosspoints.clear();
    this.monitoringCrosspoints.clear();
    this.reportedOutputIndices.clear();
  }
}
