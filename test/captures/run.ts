// Replays real provider replies through the backend's routes. They are not ours
// to publish, so they live outside the repository:
//   npm run test:captures -- DIR
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { stopBackends } from '../support/darwin-backend';
import { boardChecks } from './board-checks';
import { otherChecks } from './other-checks';
import { signChecks } from './sign-checks';

async function runChecks(directory: string) {
  const readCapture = (name: string) =>
    JSON.parse(readFileSync(join(directory, `${name}.json`), 'utf8'));

  const checks = Object.entries({
    ...boardChecks,
    ...otherChecks,
    ...signChecks,
  });
  let failureCount = 0;
  for (const [name, check] of checks) {
    try {
      await check(readCapture);
      console.log(`ok    ${name}`);
    } catch (error) {
      failureCount++;
      console.log(`FAIL  ${name}\n${error}`);
    }
    await stopBackends();
  }
  console.log(`${checks.length - failureCount} passed, ${failureCount} failed`);
  process.exitCode = failureCount > 0 ? 1 : 0;
}

const directory = process.argv[2];
if (!directory) {
  console.error('Usage: npm run test:captures -- DIR');
  process.exitCode = 2;
} else if (existsSync(directory)) {
  runChecks(directory);
} else {
  console.log(`Captures skipped: directory ${directory} does not exist`);
}
