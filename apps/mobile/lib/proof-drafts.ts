import { create } from 'zustand';

import { useSession } from './session';

const NOBODY = { name: '', birthDate: '', phone: '', formerPhone: '', consent: false };

const BLANK = {
  identity: NOBODY,
  guardian: NOBODY,
  newPassword: { newPassword: '', repeated: '' },
  email: { email: '' },
};

export type Drafts = typeof BLANK;

/** What was typed at each step, in memory only, so that going back loses nothing. */
export const useDrafts = create<Drafts>(() => BLANK);

export const forgetDrafts = (): void => useDrafts.setState(BLANK);

/** A guest's own details outlast one act, to be there for the next that they try. */
export const forgetAllButIdentity = (): void =>
  useDrafts.setState(({ identity }) => ({ ...BLANK, identity }));

export const draftPhone = (phone: string): void =>
  useDrafts.setState(({ identity }) => ({ identity: { ...identity, phone } }));

useSession.subscribe(forgetDrafts);
