import type { Keyring } from './keyring';

/** Secret fields of an answer, as they are stored with its request id. */
interface Sealed<Fields> {
  sealedFields: string & { fields?: Fields };
}

export async function sealFields<Fields>(
  keyring: Keyring,
  fields: Fields
): Promise<Sealed<Fields>> {
  return { sealedFields: await keyring.seal(JSON.stringify(fields)) };
}

export const hasSealedFields = (body: unknown): body is Sealed<object> =>
  body instanceof Object && 'sealedFields' in body;

export async function unsealFields<Answer extends Sealed<object>>(
  keyring: Keyring,
  { sealedFields, ...plain }: Answer
) {
  type Fields = NonNullable<Answer['sealedFields']['fields']>;
  return { ...plain, ...(JSON.parse(await keyring.unseal(sealedFields)) as Fields) };
}
