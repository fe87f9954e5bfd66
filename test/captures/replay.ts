import { startBackend } from '../support/darwin-backend';

/** A backend whose provider always sends one capture, at that capture's time. */
export function replay(capture, name: string) {
  const reply = capture(name);
  return startBackend({
    at: reply.generatedAt,
    board: () => reply,
    service: () => reply,
    reasons: () => capture('ref-reason-codes'),
  });
}

/** Some fields of each item on one line, with times cut to UTC's hh:mm. */
export function lines(items: object[], ...fields: string[]) {
  return items.map((item) =>
    fields
      .map((field) => String(item[field] ?? '-').replace(/.*T(.{5}):00Z/, '$1'))
      .join(' | '),
  );
}
