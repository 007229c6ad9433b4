import type { FastifyRequest } from 'fastify';
import { html } from 'hono/html';

import { buttons, link, type Content, type Html } from './parts';

export interface Control {
  label: string;
  hint?: string;
  /** Makes it a list to choose from: what each value is called. */
  choices?: Record<string, string>;
  autocomplete?: 'username' | 'current-password';
}

/** Why a form was not accepted. It goes beside its field, if it has one. */
export interface Complaint {
  field?: string;
  words: string;
}

export type Typed = Partial<Record<string, string>>;

interface Form {
  action: string;
  intro?: Content;
  controls: Record<string, Control>;
  hidden?: Record<string, string>;
  typed?: Typed;
  complaint?: Complaint;
  submit: string;
  cancelPath?: string;
}

function field(name: string, control: Control, value = '', complaint?: string) {
  const { label, hint, choices, autocomplete = 'off' } = control;
  const attributes = html`id="${name}" name="${name}" aria-describedby="${name}-notes"
  aria-invalid="${String(Boolean(complaint))}" ${complaint && 'autofocus'} required`;
  const options = Object.entries(choices ?? {}).map(
    ([choice, text]) =>
      html`<option value="${choice}" ${choice === value && 'selected'}>${text}</option>`
  );
  const type = autocomplete === 'current-password' ? 'password' : 'text';
  const input = choices
    ? html`<select ${attributes}>
        ${options}
      </select>`
    : html`<input ${attributes} type="${type}" autocomplete="${autocomplete}" value="${value}" />`;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    ${input}
    <div id="${name}-notes">${hint && html`<p class="muted">${hint}</p>`}${alarm(complaint)}</div>
  </div>`;
}

export const alarm = (words: string | undefined): Content =>
  words && html`<p class="problem" role="alert">${words}</p>`;

export const hiddenFields = (values: Record<string, string>): Content =>
  Object.entries(values).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`
  );

export function form({ controls, typed = {}, complaint, hidden = {}, ...frame }: Form): Html {
  const faulty = Object.keys(controls).find((name) => name === complaint?.field);
  const fields = Object.entries(controls).map(([name, control]) =>
    field(name, control, typed[name], name === faulty ? complaint?.words : undefined)
  );
  const cancel = frame.cancelPath && link(frame.cancelPath, 'Cancel');
  return html`<form class="card" method="post" action="${frame.action}">
    ${frame.intro} ${!faulty && alarm(complaint?.words)} ${hiddenFields(hidden)} ${fields}
    ${buttons(html`<button>${frame.submit}</button>`, cancel)}
  </form>`;
}

/** What a posted form holds. A field that came twice is left out. */
export const typedInto = ({ body }: FastifyRequest): Typed =>
  Object.fromEntries(
    Object.entries(body ?? {}).filter(
      (field): field is [string, string] => typeof field[1] === 'string'
    )
  );
