import type { FieldReason, RefusalCode } from '@wallet/contract';

import { gatherTexts } from '../gather';
import { allowance } from './allowance';
import { chat } from './chat';
import { draw } from './draw';
import { membership } from './membership';
import { more } from './more';
import { pay } from './pay';
import { shared } from './shared';
import { shop } from './shop';
import { split } from './split';
import { transfer } from './transfer';
import { wallet } from './wallet';

export const ko = gatherTexts(shared, {
  allowance,
  chat,
  draw,
  membership,
  more,
  pay,
  shop,
  split,
  transfer,
  wallet,
}) satisfies { refusals: Record<RefusalCode, string>; reasons: Record<FieldReason, string> };
