/** The ways in which the feed can go wrong: a 500, a 429, or no answer. */
export const faults = ['none', 'fail', 'throttle', 'stall'] as const;

export type Fault = (typeof faults)[number];
