import { choiceField, flagField, shape } from '@wallet/contract';

export interface Operation<Question, Answer> {
  path: string;
  scope: string;
  answer: { validateSync(body: unknown): Answer };
  /** Never set. It gives the request's body a type. The token names the line, so no body does. */
  question?: Question;
}

const MATCH_RESULTS = ['true', 'false', 'not_available'] as const;
const matchResult = choiceField(MATCH_RESULTS).required();

export const KYC_MATCH: Operation<
  { name: string; birthdate: string },
  Record<'nameMatch' | 'birthdateMatch', (typeof MATCH_RESULTS)[number]>
> = {
  path: '/kyc-match/v0.4/match',
  scope: 'kyc-match:match',
  answer: shape({ nameMatch: matchResult, birthdateMatch: matchResult }),
};

export const SIM_SWAP: Operation<{ maxAge: number }, { swapped: boolean }> = {
  path: '/sim-swap/v2/check',
  scope: 'sim-swap:check',
  answer: shape({ swapped: flagField().required() }),
};

export const NUMBER_RECYCLING: Operation<
  { specifiedDate: string },
  { phoneNumberRecycled: boolean }
> = {
  path: '/number-recycling/v0.2/check',
  scope: 'number-recycling:check',
  answer: shape({ phoneNumberRecycled: flagField().required() }),
};
