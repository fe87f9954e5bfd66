import { formatClock, isLive } from '@/core/time';
import {
  companionPass,
  snapshotSchema,
} from '@/features/companion/domain/snapshot';
import { boardLink } from '@/features/links/domain/board-link';
import { accessAt, isActive } from '@/features/premium/domain/entitlement';
import { createDirectory } from '@/features/stations/domain/directory';
import {
  formatWidgetTitle,
  faceRow,
} from '@/features/widget/presentation/widget-face';
import { boardSchema } from '@contract/board-request';
import { SECOND } from '@contract/uk-time';

import access from './access.json';
import boards from './boards.json';
import clocks from './clock.json';
import defaults from './defaults.json';
import rows from './rows.json';
import staleness from './staleness.json';
import { serviceWith, snapshotWith } from './with-defaults';

// The Android widget's own test runs resolve.json and timeline.json.

const directory = createDirectory(defaults.stations);

test.each(access.cases)(
  'access: $name',
  ({ snapshot, firstUsedAt, now, isLocked }) => {
    const heard =
      snapshot && snapshotSchema.parse(JSON.parse(snapshotWith(snapshot)));
    const pass = companionPass(heard, firstUsedAt);
    expect(isActive(accessAt(pass, Date.parse(now)))).toBe(!isLocked);
  },
);

test.each(rows.cases)('row: $name', ({ board, service, row }) => {
  expect(
    faceRow(serviceWith(service), boardSchema.parse(board), directory),
  ).toMatchObject(row);
});

test.each(boards.cases)('board: $link', ({ board, serviceId, link, title }) => {
  expect(boardLink(boardSchema.parse(board), serviceId)).toBe(link);
  expect(formatWidgetTitle(boardSchema.parse(board), directory)).toBe(title);
});

test.each(clocks.cases)('$instant reads $clock', ({ instant, clock }) => {
  expect(formatClock(instant)).toBe(clock);
});

test.each(staleness.cases)('live at $ageSeconds s: $isLive', (vector) => {
  expect(isLive(0, vector.ageSeconds * SECOND)).toBe(vector.isLive);
});
