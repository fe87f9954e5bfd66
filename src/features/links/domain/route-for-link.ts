const SCREENS = ['search', 'favourites', 'settings', 'paywall'];
const PARAMETERS = ['filter', 'type', 'service', 'at', 'q'];
const LONGEST_LINK = 2000;

// A query may begin with "&", as people write when they leave out the filter.
const LINK = /^(?:[a-z][\w+.-]*:)?\/*([^/?&#]*)\/*([^/?&#]*)[^?&#]*([^#]*)/i;

/** Unlike a form, a link means a plus by "+". Bad escapes do not throw. */
function parametersIn(query: string): [string, string][] {
  return [...new URLSearchParams(query.replaceAll('+', '%2B'))];
}

/**
 * Turns any incoming link into one of the app's routes, in its plain spelling.
 * A link that names nothing gives the launch route.
 */
export function routeForLink(link: string): string {
  const [, head = '', station = '', query = ''] =
    LINK.exec(link.trim().slice(0, LONGEST_LINK)) ?? [];
  const screen = head.toLowerCase();
  const search = new URLSearchParams(
    parametersIn(query.replaceAll('?', '&'))
      .map(([name, value]) => [name.trim().toLowerCase(), value])
      .filter(([name = '']) => PARAMETERS.includes(name)),
  ).toString();
  const ending = search && `?${search}`;

  if (SCREENS.includes(screen)) return `/${screen}${ending}`;
  if (screen !== 'board') return '/';

  const q = parametersIn(`q=${station}`)[0]?.[1].trim() ?? '';
  return /^[a-z]{3}$/i.test(q)
    ? `/board/${q}${ending}`
    : `/search?${new URLSearchParams({ q })}`;
}
