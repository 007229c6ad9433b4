import { won } from './money';

export const MAX_BALANCE = won(2_000_000);
export const MAX_DAILY_OUT = won(2_000_000);
export const TOPUP_RANGE = { min: won(10_000), max: won(1_000_000) };
export const TRANSFER_RANGE = { min: won(100), max: won(1_000_000) };

export const PIN_LENGTH = 6;
export const MAX_WRONG_PINS = 5;

export const LIST_PAGE_ITEMS = 30;
