// Checks the output of `npm run build`.
import { deepEqual, ok } from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

// For each kind of stand-in, a string that survives minification.
const STAND_IN_MARKERS = {
  'dev/railway/fault-routes.ts': '/dev/fault',
  'dev/railway/timetable/timetable.ts': 'trainsWithId',
  'dev/stand-ins/billing.ts': 'Stays pending',
  'dev/stand-ins/mailbox.ts': 'amberdue.dev.',
  'dev/switches/dev-frame.tsx': 'Simulated trains',
  'dev/switches/switches.ts': 'amberdue.dev.switches',
};

function findScriptsContaining(directory: string, text: string) {
  const paths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  const scriptPaths = paths.filter((path) => path.endsWith('.js'));
  ok(scriptPaths.length > 0, `${directory} has no .js files.`);
  return scriptPaths.filter((path) =>
    readFileSync(join(directory, path), 'utf8').includes(text),
  );
}

for (const [sourcePath, marker] of Object.entries(STAND_IN_MARKERS)) {
  test(`the build excludes ${sourcePath}`, () => {
    ok(
      readFileSync(sourcePath, 'utf8').includes(marker),
      `${sourcePath} no longer contains "${marker}".`,
    );
    deepEqual(findScriptsContaining('dist/web', marker), []);
    deepEqual(findScriptsContaining('dist/server', marker), []);
  });
}

test('the app does not reference the provider’s settings', () => {
  deepEqual(findScriptsContaining('dist/web', 'DARWIN_'), []);
});

test('the app does not contain absolute asset paths', () => {
  deepEqual(
    findScriptsContaining('dist/web', join(process.cwd(), 'assets')),
    [],
  );
});
