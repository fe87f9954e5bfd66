import type { CompanionLink } from '@/core/services/device-links';

/** Several companions as one. One that fails keeps nothing from the others. */
export function joinLinks(...links: CompanionLink[]): CompanionLink {
  return {
    async publishSnapshot(json) {
      await Promise.all(links.map((link) => link.publishSnapshot(json)));
    },
    onFirstUse(listener) {
      const stops = links.map((link) => link.onFirstUse(listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}
