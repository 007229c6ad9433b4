import { foldTyped, type Parsed } from './typed-text';

export type EmailReason = 'required' | 'email_invalid';

/** The longest address that SMTP carries. */
const MAX_EMAIL_LENGTH = 254;
const MAILBOX = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*$/;
const DOMAIN = /^([\p{L}\d][\p{L}\p{M}\d-]*\.)+\p{L}[\p{L}\p{M}\d-]+$/u;

/** Reads one address, also as mail programs copy it: `mailto:…` or `Name <…>`. */
export function parseEmail(typed: string): Parsed<string, EmailReason> {
  const address = foldTyped(typed)
    .replace(/^[^<>@]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:/i, '');
  if (address === '') return { ok: false, reason: 'required' };

  const [mailbox = '', domain = '', ...rest] = address.split('@');
  const isOneAddress = address.length <= MAX_EMAIL_LENGTH && rest.length === 0;
  return isOneAddress && MAILBOX.test(mailbox) && DOMAIN.test(domain)
    ? { ok: true, value: `${mailbox}@${domain.toLowerCase()}` }
    : { ok: false, reason: 'email_invalid' };
}

/** `mi***@example.com`. Some of the mailbox is always hidden, and so is its length. */
export function maskEmail(email: string): string {
  const at = email.indexOf('@');
  return `${email.slice(0, Math.min(2, at - 1))}***${email.slice(at)}`;
}
