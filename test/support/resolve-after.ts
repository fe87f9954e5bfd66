/** Uses the global `setTimeout`, so that Jest's fake timers control it. */
export function resolveAfter<Value>(delayMs: number, value: Value) {
  return new Promise<Value>((resolve) =>
    setTimeout(() => resolve(value), delayMs),
  );
}
