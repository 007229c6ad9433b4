import type { draw as korean } from '../ko/draw';

export const draw: typeof korean = {
  purpose: 'Pick who pays',
  amount: 'Amount to pay',
  terms:
    'Everyone has the same odds, you included. Whoever is picked gets a request, and the result is final.',
  submit: 'Start the draw',
  confirm: 'Confirm the draw',
  odds: 'Everyone’s odds',
  oneIn: '1 in {{size}}',
  drawing: 'Picking who pays…',
  requested: 'Request sent to',
  posted: 'The result is in everyone’s chat.',
  postedOwn: 'The result is in everyone’s chat. Nobody was asked for money.',
  refusals: {},
  reasons: {},
};
