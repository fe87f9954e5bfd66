const OPERATOR_DISPLAY_NAMES = new Map([
  ['East Midlands Railway', 'EMR'],
  ['Elizabeth Line', 'Elizabeth line'],
  ['Great Western Railway', 'GWR'],
  ['London North Eastern Railway', 'LNER'],
  ['London Northwestern Railway', 'LNR'],
  ['South Western Railway', 'SWR'],
  ['TransPennine Express', 'TPE'],
  ['Transport for Wales', 'TfW'],
  ['West Midlands Railway', 'WMR'],
]);

/** The name that an operator goes by on its own trains. */
export function getOperatorName(operator: string): string {
  return OPERATOR_DISPLAY_NAMES.get(operator) ?? operator;
}

/** A reason without the opening that every one of them shares. */
export function shortReason(reason: string): string {
  const rest = reason.replace(
    /^This (?:train|service) (?:has been|is being|is|was) (?:cancelled (?:because of|due to) )?/,
    '',
  );
  return rest.charAt(0).toUpperCase() + rest.slice(1);
}
