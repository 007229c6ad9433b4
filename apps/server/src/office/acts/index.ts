import type { Act } from './act';
import { closeCase } from './cases';
import { MEMBER_ACTS } from './members';
import { payOutAndClose, reverseTopupAct } from './money';
import { PARTNER_ACTS } from './partners';

export const ACTS: Act[] = [
  ...MEMBER_ACTS,
  payOutAndClose,
  reverseTopupAct,
  closeCase,
  ...Object.values(PARTNER_ACTS),
];
