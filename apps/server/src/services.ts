import type { Gateways } from './gateways';
import type { Ledger } from './ledger';
import type { Platform } from './platform/platform';

/** All that a feature may depend on. It is passed as an argument. */
export interface Services extends Platform, Ledger {
  gateways: Gateways;
}
