import { routeForLink } from '@/features/links/domain/route-for-link';

export function redirectSystemPath({ path }: { path: string }): string {
  return routeForLink(path);
}
