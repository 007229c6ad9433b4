import { foldTyped, type Parsed } from './typed-text';

/** A Korean mobile number in E.164. */
export type Phone = string & { readonly format: 'E.164' };

export type PhoneReason = 'required' | 'phone_not_korean_mobile' | 'phone_length';

/** Reads 010, +82 10 and +82 010 numbers with any separators. */
export function parsePhone(typed: string): Parsed<Phone, PhoneReason> {
  const dialled = foldTyped(typed)
    .replace(/^tel:/i, '')
    .replace(/(?![*#])[\s\p{P}−~]/gu, '');
  if (dialled === '') return { ok: false, reason: 'required' };

  const national = /^(?:(?:\+|00)?820?|0)(1[016789]\d*)$/.exec(dialled)?.[1];
  if (!national) return { ok: false, reason: 'phone_not_korean_mobile' };
  // Only the prefixes from before 010 have seven-digit subscriber numbers.
  if (!/^(10\d{8}|1[16789]\d{7,8})$/.test(national)) return { ok: false, reason: 'phone_length' };
  return { ok: true, value: `+82${national}` as Phone };
}

const GROUPS = /^\+82(\d{2})(\d{3,4})(\d{4})$/;

/** `010-1234-5678` */
export const formatPhone = (phone: Phone): string => phone.replace(GROUPS, '0$1-$2-$3');

/** `010-****-5678` */
export const maskPhone = (phone: Phone): string => phone.replace(GROUPS, '0$1-****-$3');
