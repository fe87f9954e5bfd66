import { EventEmitter } from 'node:events';

/** Stands in for a native module's events. A test fires them with `emit`. */
export function nativeEvents() {
  const emitter = new EventEmitter();
  const addListener = (name: string, listener: (event: unknown) => void) => {
    emitter.on(name, listener);
    return { remove: () => emitter.off(name, listener) };
  };
  return {
    addListener,
    addEventListener: addListener,
    emit: (name: string, event?: unknown) => emitter.emit(name, event),
    reset: () => emitter.removeAllListeners(),
  };
}
