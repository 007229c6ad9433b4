import { formatPhone, parseBirthDate, seoulDate, seoulDateTime } from '@wallet/contract';
import type { FastifyReply } from 'fastify';

import { changeSim, findFreeNumber, setLine } from '../carrier/lines';
import { secondsField } from '../clock';
import type { Context } from '../context';
import { toRejection } from '../http';
import { setModes } from '../modes';
import type { Provider } from '../provider';
import { explain, readTyped, toForm, type Form } from './forms';
import { drawPage } from './page';
import { banner, type Markup } from './parts';
import { REGIONS } from './regions';
import { SCRIPT } from './script';
import { STYLE } from './style';
import { chargeCode, followQr, showQr } from './till';

type Action = (context: Context, form: Form, provider: Provider) => Promise<Markup>;

/** What the page's forms do. Each answers with a line for its section to show. */
const ACTIONS: Record<string, Action> = {
  async 'set-line'(context, form) {
    const today = seoulDate(await context.now());
    const { name, birthDate, phone } = await setLine(context, {
      ...form,
      phone: form.phone?.trim() || (await findFreeNumber(context)),
      birthDate: readTyped(form, 'birthDate', (typed) => parseBirthDate(typed, today)),
      newHolder: Boolean(form.newHolder),
      checkable: !form.uncheckable,
    });
    return banner('positive', `Registered. Join as ${name}, ${birthDate}, ${formatPhone(phone)}.`);
  },
  async 'change-sim'(context, form) {
    const { phone } = await changeSim(context, form);
    return banner('positive', `${formatPhone(phone)} has a new SIM.`);
  },
  async 'set-mode'(context, form) {
    await setModes(context, form);
    return banner('positive', `Set to ${Object.values(form).join()}.`);
  },
  async advance({ wallet, now }, { seconds }) {
    await (await wallet).advanceClock(secondsField().required().validateSync(Number(seconds)));
    return banner('positive', `Moved to ${seoulDateTime(await now())}.`);
  },
  async 'call-back'(_, form, provider) {
    const { status } = await provider.callBackAgain(form);
    return banner('plain', `Sent. The wallet answered ${status}.`);
  },
  'charge-code': chargeCode,
  'show-qr': showQr,
};

async function send(reply: FastifyReply, drawing: Promise<Markup>): Promise<string> {
  const markup = await drawing.catch((error: unknown) => {
    const rejection = toRejection(error);
    if (rejection.status === 500) throw error;
    void reply.code(rejection.status);
    return banner('danger', explain(rejection));
  });
  void reply.type('text/html; charset=utf-8');
  return markup.toString();
}

export function mountConsole(context: Context, provider: Provider): void {
  const { http } = context;
  http.get('/', (_, reply) => send(reply, drawPage(context)));
  http.get('/console/style.css', (_, reply) => reply.type('text/css').send(STYLE));
  http.get('/console/script.js', (_, reply) => reply.type('text/javascript').send(SCRIPT));
  http.get('/console/qr', ({ query }, reply) => send(reply, followQr(context, toForm(query))));
  for (const [name, draw] of Object.entries(REGIONS))
    http.get(`/console/${name}`, (_, reply) => send(reply, draw(context)));
  for (const [name, act] of Object.entries(ACTIONS))
    http.post(`/console/${name}`, ({ body }, reply) =>
      send(reply, act(context, toForm(body), provider))
    );
}
