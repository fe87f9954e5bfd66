// Names that no rule puts right, by station code.
const SIGNED: Record<string, string> = {
  AFS: 'Ashford (Surrey)',
  AHS: 'Ashurst (Kent)',
  BHC: 'Balloch',
  BKQ: 'Hamilton Square',
  COE: 'Coombe Junction Halt',
  CSD: "Cobham & Stoke d'Abernon",
  FNB: 'Farnborough (Main)',
  LAG: 'Langwith-Whaley Thorns',
  LCN: 'Lincoln',
  MCE: 'MetroCentre',
  PTB: 'Pentre-bach',
  RIA: 'Rhoose Cardiff International Airport',
  SAC: 'St Albans City',
  SJP: 'St James Park',
  SKN: 'St Keyne Wishing Well Halt',
  TIR: 'Tir-phil',
  TRD: 'Troed-y-rhiw',
  WNG: 'Waun-gron Park',

  // These are listed with a county or city, but have no namesake.
  APD: 'Appledore',
  BIP: 'Bishopstone',
  BNG: 'Bangor',
  CBK: 'Cranbrook',
  NWT: 'Newtown',
  PKS: 'Parkstone',
  RDF: 'Radcliffe',
  UNI: 'University',
};

type Rule = [RegExp, (found: string) => string];

const RULES: Rule[] = [
  // Notes for journey planners: where the bus stops, or that it is no bus stop.
  [/ - .+$| Rail$/g, () => ''],
  [
    /-(?:At|By|En|In|Le|On|Over|Super|The|Under|Upon|Y)(?=-)/g,
    (link) => link.toLowerCase(),
  ],
  [/ (?:in|Upon) /g, (link) => `-${link.trim().toLowerCase()}-`],
  [/ and /g, () => ' & '],
  [/Hants\)/g, () => 'Hampshire)'],
  [/Herts\)/g, () => 'Hertfordshire)'],
  [/Lancs\)/g, () => 'Lancashire)'],
  [/Yorks\)/g, () => 'Yorkshire)'],
];

// This runs for every station at launch, and few names need any rule.
const NEEDS_A_RULE = new RegExp(RULES.map(([{ source }]) => source).join('|'));

/**
 * A listed name as the station's own sign has it. A qualifier that tells two
 * stations apart is kept.
 */
export function signName(crs: string, listed: string): string {
  const name = SIGNED[crs] ?? listed;
  return NEEDS_A_RULE.test(name)
    ? RULES.reduce((text, [pattern, fix]) => text.replace(pattern, fix), name)
    : name;
}
