import type { Line } from './route';

const GWR = 'Great Western Railway';

/** The lines around Reading, where the dev app starts. */
export const thamesValleyLines: Line[] = [
  {
    operator: GWR,
    coaches: 9,
    every: 30,
    leaves: [8, 23],
    stops: `PAD 0 4, SLO 13 2/3, RDG 26 9/10, DID 39 1/2, SWI 55 4/3,
      CPM 68 1/2, BTH 81 1/2, BRI 95 13`,
  },
  {
    operator: GWR,
    coaches: 5,
    every: 30,
    leaves: [14, 12],
    stops: 'PAD 0 9, SLO 14 2/3, RDG 27 12/10, DID 41 3/4, OXF 55 4/3',
  },
  {
    operator: GWR,
    coaches: 10,
    every: 60,
    leaves: [58, 5],
    stops: `PAD 0 1, RDG 24 9/11, SWI 51 4/3, BPW 75 2/3, NWP 96 2/3,
      CDF 111 3/1, BGN 132 1/2, PTA 145 1/2, NTH 152 1/2, SWA 165 2`,
  },
  {
    operator: 'Elizabeth Line',
    coaches: 9,
    every: 15,
    leaves: [6, 2],
    stops: `RDG 0 14/13, TWY 6 4/3, MAI 13 4/3, TAP 16 4/3, BNM 19 2/1,
      SLO 23 5/4, LNY 27 4/3, IVR 29 4/3, WDT 32 4/3, HAY 36 4/3, STL 40 4/3,
      EAL 45 4/3, PAD 55 A/B, BDS 58 A/B, TCR 61 A/B, ZFD 64 A/B, LST 67 A/B,
      ZLW 70 A/B, CWX 73 A/B, CUS 77 A/B, WWC 81 A/B, ABW 85 3/4`,
  },
  {
    operator: 'CrossCountry',
    coaches: 4,
    every: 30,
    leaves: [15, 27],
    via: 'COV',
    platformChange: { crs: 'RDG', to: '7' },
    stops: `BMH 0 2/3, BCU 15 2/3, SOU 31 1/4, SOA 38 1/2, WIN 47 1/2,
      BSK 64 4/1, RDG 90 3/8, OXF 114 4/3, BAN 132 2/3, LMS 150 2/3,
      COV 162 3/2, BHI 173 3/4, BHM 192 7A/2A, WVH 210 1/2, STA 223 3/4,
      SOT 240 2/1, MAC 256 1/2, SPT 269 3/2, MAN 279 5`,
  },
  {
    operator: GWR,
    coaches: 3,
    every: 30,
    leaves: [24, 1],
    via: 'GLD',
    stops: `RDG 0 4, WKM 9 1/2, BAW 18 1/2, NCM 25 1/2, GLD 38 8/6,
      DPD 54 1/2, REI 62 1/2, RDH 70 0, GTW 79 2`,
  },
  {
    operator: GWR,
    coaches: 2,
    every: 30,
    leaves: [27, 7],
    stops: `RDG 0 2, RDW 3 1/2, RGP 7 1/2, MOR 13 1/2, BMY 18 1/2, BSK 26 5`,
  },
  {
    operator: GWR,
    bus: true,
    every: 30,
    leaves: [15, 20],
    stops: 'TWY 0, WGV 8, SHI 20, HOT 30',
  },
];
