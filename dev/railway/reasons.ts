const CAUSES = {
  signalling: 'a fault with the signalling system',
  speedRestriction: 'a speed restriction',
  trainFault: 'a fault on this train',
  crew: 'a shortage of train crew',
  trespass: 'trespassers on the railway',
};
const FIRST_CODE = 101;

/** Why a train is late or cancelled. */
export type Reason = keyof typeof CAUSES;

/** Every reason that the railway knows. */
export const reasons = Object.keys(CAUSES) as Reason[];

/** The number that stands for a reason on the wire. */
export function reasonCode(reason: Reason): number {
  return FIRST_CODE + reasons.indexOf(reason);
}

/** The reply to `GetReasonCodeList`. */
export const reasonCodeList = reasons.map((reason) => ({
  code: reasonCode(reason),
  lateReason: `This train has been delayed by ${CAUSES[reason]}`,
  cancReason: `This train has been cancelled because of ${CAUSES[reason]}`,
}));
