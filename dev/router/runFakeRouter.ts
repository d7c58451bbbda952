import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { ROUTER_PROTOCOLS } from '../../src/types/records';
import { FAKE_ROUTER_HOST, FakeRouter } from './FakeRouter';

const COMMAND_HELP = 'Commands: route <output> <input>, silence, resume, close, received';

const optionsSchema = z.object({
  port: z.coerce.number().int().min(1).max(65_535).default(9991),
  protocol: z.enum(ROUTER_PROTOCOLS).default('videohub'),
  size: z.coerce.number().int().min(1).max(999).default(20),
  replay: z.string().optional(),
});

function readOptions(): z.infer<typeof optionsSchema> {
  const stringOption = { type: 'string' } as const;
  const { values } = parseArgs({
    options: {
      port: stringOption,
      protocol: stringOption,
      size: stringOption,
      replay: stringOption,
    },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

function runCommand(router: FakeRouter, size: number, line: string): void {
  const [command, ...parameters] = line.trim().split(/\s+/);
  switch (command) {
    case 'route': {
      const portNumberSchema = z.coerce.number().int().min(1).max(size);
      const { data } = z.tuple([portNumberSchema, portNumberSchema]).safeParse(parameters);
      if (data) router.setCrosspoint(data[0] - 1, data[1] - 1);
      else console.log(`route needs an output and an input from 1 to ${size}`);
      break;
    }
    case 'silence':
    case 'resume':
      router.isSilent = command === 'silence';
      break;
    case 'close':
      router.closeConnections();
      break;
    case 'received':
      console.log(JSON.stringify(router.receivedText));
      break;
    default:
      console.log(COMMAND_HELP);
  }
}

async function runFakeRouter(): Promise<void> {
  const { port, protocol, size, replay } = readOptions();
  const replayData = replay === undefined ? undefined : readFileSync(replay);
  const router = new FakeRouter({ protocol, size, replayData });
  await router.startServer(port);
  console.log(`Stand-in router (${protocol}) on ${FAKE_ROUTER_HOST}:${port}\n${COMMAND_HELP}`);
  createInterface({ input: process.stdin }).on('line', (line) => runCommand(router, size, line));
}

runFakeRouter().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
