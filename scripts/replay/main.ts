import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseLog } from './parseLog';
import { replayLog } from './replayLog';

const [fileName] = process.argv.slice(2);

try {
  if (!fileName) throw new Error('Usage: npm run replay -- FILE');
  // npm runs scripts in the project root; INIT_CWD is where the user typed the command.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', fileName));
  const log = parseLog(new TextDecoder().decode(bytes));
  for (const row of replayLog(log)) console.log(JSON.stringify(row));
} catch (error) {
  const message = error instanceof Error ? error.message : String(error);
  console.error(fileName ? `${fileName}: ${message}` : message);
  process.exitCode = 1;
}
