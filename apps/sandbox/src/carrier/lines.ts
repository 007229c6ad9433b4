import { randomInt } from 'node:crypto';

import {
  choiceField,
  dateField,
  flagField,
  phoneField,
  proseField,
  seoulDate,
  shape,
  type Phone,
} from '@wallet/contract';
import type { InferType } from 'yup';

import type { Context } from '../context';
import { listQuery, reject } from '../http';

export const CARRIERS = ['alpha', 'beta'] as const;
export type CarrierName = (typeof CARRIERS)[number];

const MAX_NAME_CHARACTERS = 200;
const FREE_NUMBER_TRIES = 20;

export interface Line {
  phone: Phone;
  name: string;
  birthDate: string;
  carrier: CarrierName;
  /** False for a line that its carrier will answer no question about. */
  checkable: boolean;
  changedHandsOn: string | null;
  simChangedAt: Date | null;
}

const lineChangeSchema = shape({
  phone: phoneField().required(),
  name: proseField(MAX_NAME_CHARACTERS).required(),
  birthDate: dateField().required(),
  newHolder: flagField(),
  /** Naming the other carrier ports the line, which is also a SIM change. */
  carrier: choiceField(CARRIERS),
  checkable: flagField(),
});
export type LineChange = InferType<typeof lineChangeSchema>;

const simChangeSchema = shape({ phone: phoneField().required() });

/** Figures of folk tales, and the English name for nobody in particular. */
const FIRST_LINES = /* sql */ `
  insert into sandbox.lines (phone, name, "birthDate", carrier, checkable) values
    ('+821000009904', '전우치', '1979-11-30', 'beta', false),
    ('+821000009903', 'JANE DOE', '1988-07-21', 'alpha', true),
    ('+821000009902', '성춘향', '1995-04-08', 'beta', true),
    ('+821000009901', '홍길동', '1990-01-05', 'alpha', true)
  on conflict do nothing`;

const SET_LINE = /* sql */ `
  insert into sandbox.lines as line (phone, name, "birthDate", carrier, checkable, "changedHandsOn")
  values ($1, $2, $3, coalesce($4, 'alpha'), $5, $6)
  on conflict (phone) do update set
    name = $2, "birthDate" = $3, carrier = coalesce($4, line.carrier), checkable = $5,
    "changedHandsOn" = coalesce($6, line."changedHandsOn"),
    "simChangedAt" = case when $4 <> line.carrier then $7 else line."simChangedAt" end
  returning *`;

export async function findLine({ store }: Context, phone: string): Promise<Line | undefined> {
  return (await store.rows<Line>('select * from sandbox.lines where phone = $1', phone))[0];
}

/** A number in the 010-0000 block that no line has yet, if a few tries find one. */
export async function findFreeNumber(context: Context): Promise<string | undefined> {
  for (let tries = 0; tries < FREE_NUMBER_TRIES; tries++) {
    const phone = `+82100000${randomInt(1000, 10_000)}`;
    if (!(await findLine(context, phone))) return phone;
  }
}

export async function setLine({ store, now }: Context, change: unknown): Promise<Line> {
  const { phone, name, birthDate, newHolder, ...rest } = lineChangeSchema.validateSync(change);
  const at = await now();
  const record = [phone, name, birthDate, rest.carrier, rest.checkable ?? true];
  const [line] = await store.rows<Line>(SET_LINE, ...record, newHolder ? seoulDate(at) : null, at);
  return line ?? reject(404, 'not_found');
}

export async function changeSim({ store, now }: Context, which: unknown): Promise<Line> {
  const [line] = await store.rows<Line>(
    'update sandbox.lines set "simChangedAt" = $2 where phone = $1 returning *',
    simChangeSchema.validateSync(which).phone,
    await now()
  );
  return line ?? reject(404, 'not_found');
}

export async function mountLines(context: Context): Promise<void> {
  const { http, store } = context;
  await store.rows(FIRST_LINES);
  const readQuery = listQuery({ phone: phoneField() });
  http.get('/lines', (request) => store.page('lines', readQuery(request)));
  http.put('/lines', ({ body }) => setLine(context, body));
  http.post('/lines/sim-change', ({ body }) => changeSim(context, body));
}
