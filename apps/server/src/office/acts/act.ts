import { parseAmount } from '@wallet/contract';
import { number, type ISchema } from 'yup';

import type { Step } from '../../ledger';
import type { Find } from '../../platform/database/finder';
import type { Control, Typed } from '../html/form';
import { link, type Content } from '../html/parts';

/** What an act is done to. */
export interface Subject<Row> {
  row: Row;
  /** What the form calls it, masked. */
  name?: string;
  /** The page that shows it. */
  path: string;
  memberId?: string | null;
  /** What the form starts with. */
  typed?: Typed;
}

/** One thing that an operator can do. `serveAct` adds its form, its reason and its audit line. */
export interface Act<Row = unknown, Input = Record<string, unknown>> {
  /** In its address and in the audit trail. */
  name: string;
  title: string;
  explanation: string;
  /** It makes its subject, so its address holds no id. */
  makesNew?: true;
  subject(find: Find, id: string): Subject<Row> | Promise<Subject<Row>>;
  appliesTo?(row: Row): boolean;
  fields?: { [Name in keyof Input]: Control & { schema: ISchema<Input[Name]> } };
  /** Returns what the audit trail should add. `secret` is the same for each repeat of one form. */
  decide(step: Step, row: Row, input: Input, secret: string): Details | Promise<Details>;
  /** Shows the secret, in place of going back to the subject's page. */
  reveal?(secret: string): Content;
}

type Details = string | void;

export const defineAct = <Row, Input>(act: Act<Row, Input>): Act<Row, Input> => act;

export const pathOfAct = ({ name }: Pick<Act, 'name'>, id?: string): string =>
  id ? `/acts/${name}/${id}` : `/acts/${name}`;

/** A link to an act's form, where the act applies. */
export function offer<Row extends { id: string } | undefined>(
  act: Pick<Act<Row>, 'name' | 'title' | 'appliesTo'>,
  row: Row
): Content {
  return act.appliesTo?.(row) !== false && link(pathOfAct(act, row?.id), act.title);
}

/** A whole number as people type it, such as `15,000`. */
export const typedNumberField = <Value extends number>(min: number, max: number) =>
  number<Value>()
    .transform((_, typed: string) => {
      const parsed = parseAmount(typed);
      return parsed.ok ? parsed.value : NaN;
    })
    .typeError('amount_not_digits')
    .min(min)
    .max(max)
    .required();
