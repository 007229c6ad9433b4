import type { RouteName } from '@wallet/contract';

/** `served` is any answer but these refusals. The back office says `unauthorized` by its login page. */
export type Treatment = 'served' | 'unauthorized' | 'locked' | 'not_found';

const whileLocked = (treatment: Treatment) => ({
  'under a PIN lock': treatment,
  'under their own lock': treatment,
  'under an operator’s lock': treatment,
});

/** Each locked member names things of their own. All the others name the owner's and the till's. */
const everyone = (treatment: Treatment) => ({
  nobody: treatment,
  'another member': treatment,
  ...whileLocked(treatment),
  'a session that has ended': treatment,
  'another merchant’s till': treatment,
  'the till': treatment,
  'the provider': treatment,
  'an operator': treatment,
  'the owner': treatment,
});

export type Row = ReturnType<typeof everyone>;

const NOBODY = everyone('unauthorized');
const ANYONE = everyone('served');
const MEMBERS: Row = {
  ...NOBODY,
  ...whileLocked('locked'),
  'the owner': 'served',
  'another member': 'served',
};
const OWNER: Row = { ...MEMBERS, 'another member': 'not_found' };
const MEMBERS_EVEN_LOCKED: Row = { ...MEMBERS, ...whileLocked('served') };
const OWNER_EVEN_LOCKED: Row = { ...OWNER, ...whileLocked('served') };
const TILLS: Row = { ...NOBODY, 'the till': 'served', 'another merchant’s till': 'served' };
const OWN_TILL: Row = { ...TILLS, 'another merchant’s till': 'not_found' };
const PROVIDER: Row = { ...NOBODY, 'the provider': 'served' };
const OPERATORS: Row = { ...NOBODY, 'an operator': 'served' };

export const API_TABLE: Record<RouteName, Row> = {
  readHealth: ANYONE,
  readOpenApi: ANYONE,
  readSupport: ANYONE,
  logIn: ANYONE,
  lockByPassword: ANYONE,
  openTicket: ANYONE,
  answerTicket: ANYONE,
  resendCode: ANYONE,
  readTicket: ANYONE,
  joinIdentity: ANYONE,
  joinResend: ANYONE,
  joinCode: ANYONE,
  joinPassword: ANYONE,
  joinPin: ANYONE,
  joinEmail: ANYONE,

  readMe: MEMBERS_EVEN_LOCKED,
  lock: MEMBERS_EVEN_LOCKED,
  streamEvents: MEMBERS_EVEN_LOCKED,
  listTransactions: MEMBERS_EVEN_LOCKED,
  readTransaction: OWNER_EVEN_LOCKED,
  readOutcome: OWNER_EVEN_LOCKED,

  readWallet: MEMBERS,
  openSessionTicket: MEMBERS,
  setLanguage: MEMBERS,
  lookUpRecipient: MEMBERS,
  listThreads: MEMBERS,
  searchThreads: MEMBERS,
  readChatBadge: MEMBERS,
  sendText: MEMBERS,
  sendMoney: MEMBERS,
  requestMoney: MEMBERS,
  listWaitingMoney: MEMBERS,
  createSplit: MEMBERS,
  listSplits: MEMBERS,
  createDraw: MEMBERS,
  createAllowance: MEMBERS,
  listAllowances: MEMBERS,
  listFundingSources: MEMBERS,
  linkFundingSource: MEMBERS,
  listNotices: MEMBERS,
  listPartners: MEMBERS,
  readPointsCard: MEMBERS,
  linkPointsCard: MEMBERS,
  unlinkPointsCard: MEMBERS,
  readBill: MEMBERS,
  payBill: MEMBERS,
  listCouponProducts: MEMBERS,
  readCouponProduct: MEMBERS,
  buyCoupon: MEMBERS,
  listMyCoupons: MEMBERS,
  issuePayToken: MEMBERS,

  readThread: OWNER,
  listMessages: OWNER,
  listThreadChanges: OWNER,
  listOpenCards: OWNER,
  markThreadRead: OWNER,
  blockThread: OWNER,
  unblockThread: OWNER,
  reportThread: OWNER,
  readCard: OWNER,
  claimCard: OWNER,
  payCard: OWNER,
  cancelCard: OWNER,
  declineCard: OWNER,
  remindCard: OWNER,
  readSplit: OWNER,
  cancelSplit: OWNER,
  readDraw: OWNER,
  readAllowance: OWNER,
  editAllowance: OWNER,
  cancelAllowance: OWNER,
  unlinkFundingSource: OWNER,
  topUp: OWNER,
  markNoticesRead: OWNER,
  readPayToken: OWNER,
  markCouponUsed: OWNER,

  chargePayToken: TILLS,
  openTillRequest: TILLS,
  readTillRequest: OWN_TILL,
  reportCharge: PROVIDER,

  // Last, as it ends every member's session.
  logOut: MEMBERS_EVEN_LOCKED,
};

/** An act has a page that shows its form, and the form's own route. */
const act = (path: string) => ({
  [`GET /acts/${path}`]: OPERATORS,
  [`POST /acts/${path}`]: OPERATORS,
});

export const OFFICE_TABLE: Record<string, Row> = {
  'GET /': ANYONE,
  'GET /office.css': ANYONE,
  'GET /login': ANYONE,
  'POST /login': ANYONE,

  'GET /members': OPERATORS,
  'POST /members': OPERATORS,
  'GET /members/:id': OPERATORS,
  'GET /members/:id/history': OPERATORS,
  'GET /members/:id/checks': OPERATORS,
  'GET /members/:id/changes': OPERATORS,
  'GET /members/:id/acts': OPERATORS,
  'GET /cases': OPERATORS,
  'GET /merchants': OPERATORS,
  'GET /merchants/:id': OPERATORS,
  'GET /coupons': OPERATORS,
  'GET /audit': OPERATORS,

  ...act('lock/:id'),
  ...act('lift_pin_lock/:id'),
  ...act('lift_owner_lock/:id'),
  ...act('lift_operator_lock/:id'),
  ...act('permit_reset/:id'),
  ...act('record_name_change/:id'),
  ...act('release_number/:id'),
  ...act('reverse_topup/:id'),
  ...act('pay_out_and_close/:id'),
  ...act('close_case/:id'),
  ...act('add_merchant'),
  ...act('change_merchant/:id'),
  ...act('issue_till_key/:id'),
  ...act('revoke_till_key/:id'),
  ...act('add_coupon_product'),
  ...act('withdraw_coupon_product/:id'),

  // Last, as it ends the operator's session, and so sends them to the login page too.
  'POST /logout': NOBODY,
};
