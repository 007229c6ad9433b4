import type { more as korean } from '../ko/more';

export const more: typeof korean = {
  groups: { payment: 'Top-up and payment', security: 'Security', general: 'General' },
  entries: {
    sources: { title: 'Cards and accounts', caption: 'Link or unlink what you top up from' },
    pointsCard: { title: 'Points card', caption: 'Earn points when you pay' },
    password: { title: 'Change password', caption: 'For logging in' },
    pin: { title: 'Change PIN', caption: 'For sending and paying' },
    lock: { title: 'Lock service', caption: 'Stop sending and paying at once' },
  },
  language: 'Language · 언어',
  languageName: 'English',
  languageUse: 'For the app, texts and e-mail.',
  details: {
    title: 'Profile',
    caption: 'Profile and e-mail',
    verified: 'Identity confirmed',
    noNumber: 'Add your new number',
    joined: 'Joined',
  },
  lock: {
    heading: 'Lock your wallet?',
    lead: 'Top-ups, sending and paying stop at once. You can still see your history.',
    toUnlock: 'To unlock, you’ll need a text code, your password and the PIN you have now.',
  },
  logOut: {
    label: 'Log out',
    question: 'Log out?',
    message:
      'Nothing about you stays on this device. Your money and chats will be there when you log in.',
  },
  refusals: {},
  reasons: {},
};
