import { askBackend } from './ask-backend';
import recorded from './backend.json';

// After a deliberate change, run record-backend.ts and then the Swift tests.
test('the backend still writes the replies that Swift is tested on', async () => {
  expect(await askBackend()).toEqual(recorded);
});
