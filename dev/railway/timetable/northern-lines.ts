import type { Line } from './route';

/** The main lines to the north and Scotland, for long journeys. */
export const northernLines: Line[] = [
  {
    operator: 'London North Eastern Railway',
    coaches: 9,
    every: 30,
    leaves: [0, 0],
    stops: `KGX 0 5, PBO 47 4/3, DON 97 4/3, YRK 120 9/3, DAR 149 4/1,
      DHM 166 2/1, NCL 181 2/4, BWK 225 2/1, EDB 268 19`,
  },
  {
    operator: 'Avanti West Coast',
    coaches: 11,
    every: 30,
    leaves: [0, 6],
    stops: `EUS 0 13, MKC 31 6/4, CRE 96 11/5, WBQ 114 3/2, WGN 125 5/4,
      PRE 140 3/4, LAN 156 3/4, OXN 170 2/1, CAR 208 3/4, GLC 283 1`,
  },
  {
    operator: 'ScotRail',
    coaches: 8,
    every: 15,
    leaves: [0, 0],
    via: 'FKK',
    stops: `EDB 0 14, HYM 5 4/3, LIN 20 2/1, FKK 30 2/1, CRO 40 2/1, GLQ 52 4`,
  },
];
