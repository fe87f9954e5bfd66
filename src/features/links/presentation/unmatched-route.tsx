import { Redirect, useRoute } from 'expo-router';
import type { ReactNode } from 'react';

import { routeForLink } from '../domain/route-for-link';

/** Gives a web address that matches no route the same reading as a link. */
export function UnmatchedRoute(): ReactNode {
  return <Redirect href={routeForLink(useRoute().path ?? '')} />;
}
