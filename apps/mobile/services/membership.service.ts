import { routes, type BodyOf, type Language } from '@wallet/contract';

import { call } from '@/lib/api';

export type Login = BodyOf<typeof routes.logIn>;

export const logIn = (login: Login) => call(routes.logIn, { body: login });

export const lockByPassword = (login: Login) => call(routes.lockByPassword, { body: login });

export const lock = (password: string) => call(routes.lock, { body: { password } });

export const setLanguage = (language: Language) => call(routes.setLanguage, { body: { language } });
