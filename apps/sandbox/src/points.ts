import { integerField, shape, stringField } from '@wallet/contract';
import type { InferType } from 'yup';

import type { Context, Environment } from './context';
import { listQuery, reject } from './http';
import { isCardNumber, Partner } from './partner';

const cardSchema = shape({ cardNumber: stringField().required() });
const creditSchema = shape({
  reference: stringField().required(),
  cardNumber: stringField().required(),
  points: integerField().min(1).required(),
});
export type Credit = InferType<typeof creditSchema>;

export function mountPoints(context: Context): (url: string) => Environment {
  const { http, store } = context;
  const partner = new Partner(context, 'points');

  partner.serve('/card-checks', cardSchema, ({ cardNumber }) =>
    isCardNumber(cardNumber) ? {} : reject(422, 'unknown_card')
  );

  partner.serve('/credits', creditSchema, async ({ reference, cardNumber, points }) => {
    if (!isCardNumber(cardNumber)) reject(422, 'unknown_card');
    await store.rows(
      `insert into sandbox.credits (reference, "cardNumber", points) values ($1, $2, $3)
       on conflict do nothing`,
      reference,
      cardNumber,
      points
    );
    return {};
  });

  const readQuery = listQuery({ reference: stringField() });
  http.get('/credits', (request) => store.page('credits', readQuery(request)));

  return (url) => partner.environment(url);
}
