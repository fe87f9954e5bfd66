import type { Services } from '@/core/services/services';

/** Only Android draws its widget in JavaScript. The iOS one is in targets/. */
export function registerWidget(_services: Services): void {}
