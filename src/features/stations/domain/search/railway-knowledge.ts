/** London's termini, busiest first. They are also known without "London". */
export const LONDON_TERMINI =
  'LST WAT PAD VIC LBG EUS STP KGX CHX BFR MYB FST CST WAE'.split(' ');

/** The stations that a few letters most likely mean, likeliest first. */
export const MAJOR_STATIONS = [
  ...LONDON_TERMINI,
  ...'BHM MAN GLC LDS EDB SRA CLJ GTW ECR BTN RDG LIV CDF BRI GLQ MCV'.split(
    ' ',
  ),
  ...'CBG SHF NCL YRK NOT OXF SSD HXX WIM SOU BTH COV LEI MKC PRE'.split(' '),
  ...'GLD WOK CHM PBO NRW DBY DON WVH CTR CRE EXD PLY BMH ABD SWA'.split(' '),
];

/** Former and everyday names that the sign does not show, by station code. */
export const OTHER_NAMES: Record<string, string[]> = {
  AVY: ['Aberdyfi'],
  BHC: ['Balloch Central'],
  BHI: ['Birmingham Airport'],
  BKQ: ['Birkenhead Hamilton Square'],
  CDF: ['Caerdydd Canolog'],
  DFE: ['Dunfermline Town'],
  DGT: ['Manchester Deansgate'],
  GTW: ['London Gatwick Airport'],
  HAF: ['London Heathrow Airport Terminal 4'],
  HST: ['Glasgow High Street'],
  HUL: ['Hull Paragon Interchange', 'Kingston upon Hull'],
  HWV: ['London Heathrow Airport Terminal 5'],
  HXX: [
    'London Heathrow Airport Terminal 2',
    'London Heathrow Airport Terminal 3',
    'Heathrow Central',
  ],
  HYM: ['Edinburgh Haymarket'],
  KNG: ['Kingston upon Thames'],
  LCN: ['Lincoln Central'],
  LTN: ['London Luton Airport'],
  LVJ: ['Liverpool James Street'],
  MOG: ['London Moorgate'],
  NCL: ['Newcastle Central', 'Newcastle upon Tyne'],
  SOC: ['Southend-on-Sea'],
  SSD: ['London Stansted Airport'],
  SWA: ['Abertawe'],
  TBW: ['Royal Tunbridge Wells'],
  UNI: ['University of Birmingham'],
};
