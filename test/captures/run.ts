// Replays real provider replies through the backend's routes. They are not ours
// to publish, so they live outside the repository:
//   npm run test:captures -- DIR
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { stopBackends } from '../support/darwin-backend';
import { boardChecks } from './board-checks';
import { otherChecks } from './other-checks';

async function run(folder: string) {
  const capture = (name: string) =>
    JSON.parse(readFileSync(join(folder, `${name}.json`), 'utf8'));

  const checks = Object.entries({ ...boardChecks, ...otherChecks });
  let failed = 0;
  for (const [name, check] of checks) {
    try {
      await check(capture);
      console.log(`ok    ${name}`);
    } catch (error) {
      failed++;
      console.log(`FAIL  ${name}\n${error}`);
    }
    await stopBackends();
  }
  console.log(`${checks.length - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

const folder = process.argv[2];
if (!folder) {
  console.error('Usage: npm run test:captures -- DIR');
  process.exitCode = 2;
} else if (existsSync(folder)) {
  run(folder);
} else {
  console.log(`Captures skipped: there is no folder ${folder}`);
}
