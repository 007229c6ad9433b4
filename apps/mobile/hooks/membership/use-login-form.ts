import { loginSchema } from '@wallet/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCheckedForm } from '@/hooks/shared/use-checked-form';
import { draftPhone, useDrafts } from '@/lib/proof-drafts';
import { beginSession } from '@/lib/session';
import { lockByPassword, logIn, type Login } from '@/services/membership.service';

import { usePasswordTry } from './use-password-try';

/** A number and its password. A guest types the number once, whichever screens they go through. */
function useLoginForm(act: (login: Login) => Promise<unknown>) {
  const { t } = useTranslation();
  const phone = useDrafts(({ identity }) => identity.phone);
  const form = useCheckedForm(loginSchema, { phone, password: '' });
  const { subscribe, setValue } = form;
  useEffect(() => setValue('phone', phone), [setValue, phone]);
  useEffect(
    () =>
      subscribe({
        name: 'phone',
        formState: { values: true },
        callback: ({ values }) => draftPhone(values.phone),
      }),
    [subscribe]
  );

  const { waitUntil, heed } = usePasswordTry((why) => {
    const message = t(why === 'wrong' ? 'membership.login.wrong' : 'membership.password.tooSoon');
    form.setError('password', { message }, { shouldFocus: true });
  });
  return { form, waitUntil, submit: form.submit((login) => act(login).catch(heed)) };
}

export type LoginForm = ReturnType<typeof useLoginForm>;

export const useLogIn = () =>
  useLoginForm(async (login) => beginSession((await logIn(login)).token));

export function useLostPhoneLock() {
  const [locked, setLocked] = useState(false);
  const login = useLoginForm((typed) => lockByPassword(typed).then(() => setLocked(true)));
  return { login, locked };
}
