import type { AnyObjectSchema, InferType } from 'yup';

import { newSecret, type Context, type Environment } from './context';
import { reject } from './http';
import { behave, type Modes } from './modes';

/** What the provider and the points partner share: JSON posts under one API key. */
export class Partner<Party extends 'provider' | 'points'> {
  readonly #apiKey = newSecret();

  constructor(
    private readonly context: Context,
    private readonly party: Party
  ) {}

  serve<Schema extends AnyObjectSchema>(
    path: string,
    schema: Schema,
    answer: (body: InferType<Schema>, mode: Modes[Party]) => Promise<object> | object
  ): void {
    this.context.http.post(`/${this.party}${path}`, async ({ headers, body }) => {
      const mode = await behave(this.context, this.party);
      if (headers.authorization !== `Bearer ${this.#apiKey}`) reject(401, 'unauthorized');
      return answer(schema.validateSync(body), mode);
    });
  }

  environment(url: string): Environment {
    const setting = this.party.toUpperCase();
    return { [`${setting}_URL`]: `${url}/${this.party}`, [`${setting}_API_KEY`]: this.#apiKey };
  }
}

/** Sixteen digits that end in their Luhn check digit. */
export function isCardNumber(number: string): boolean {
  const weighted = [...number].map((digit, at) => Number(digit) * (at % 2 === 0 ? 2 : 1));
  const sum = weighted.reduce((total, value) => total + (value > 9 ? value - 9 : value), 0);
  return /^\d{16}$/.test(number) && sum % 10 === 0;
}
