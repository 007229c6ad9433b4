import type { proofStops as korean } from '../ko/proof-stops';

export const proofStops: typeof korean = {
  stops: {
    mismatch: {
      heading: 'That doesn’t match the carrier’s record',
      lead: 'The name, date of birth and number must all match.',
    },
    uncheckable: {
      heading: 'This line can’t be checked',
      lead: 'Some prepaid and company lines can’t be. Ask the carrier to register it for identity checks (본인 확인), or use another number in your name. This didn’t count as a try.',
    },
    carrierDown: {
      heading: 'The carrier isn’t answering',
      lead: 'Your details are still here, and this didn’t count as a try. Try again in a moment.',
    },
    tooManyTries: {
      heading: 'Too many tries',
      lead: 'We’ve paused to protect the line’s owner. You can try again from {{until, dayTime}}.',
    },
    alreadyMember: {
      heading: 'You’re already a member',
      lead: 'Your wallet is on this number. Log in to use it.',
    },
    secondWallet: {
      heading: 'You already have a wallet on the new number',
      lead: 'A number holds one wallet. Log in with the new number and close that one, then move this one.',
    },
    noWallet: {
      heading: 'We couldn’t find your wallet',
      lead: 'If you joined with another number, that number will find it.',
    },
    disputed: {
      heading: 'This number has a wallet in another name',
      lead: 'If your legal name changed, update it here. If not, call support: we’ve opened a case for you.',
    },
    permitNeeded: {
      heading: 'Call support first',
      lead: 'No reset has been allowed, or it has lapsed. You can reset 72 hours after you call.',
    },
    permitWaiting: {
      heading: 'A little longer to wait',
      lead: 'You can reset from {{until, dayTime}}. If you’ve remembered your password, just log in.',
    },
    noOwnerLock: {
      heading: 'There’s no lock of yours to lift',
      lead: 'It may be lifted already. If your wallet is still locked, call support.',
    },
    supportUnlocks: {
      heading: 'Support will unlock it for you',
      lead: 'The PIN changed after the lock, so we need one more check. Your money is safe.',
    },
    pinLocked: {
      heading: 'Five wrong PINs have locked your wallet',
      lead: 'Your money is safe. If you know your password, you can choose a new PIN now.',
    },
    cannotClose: { heading: 'Your wallet can’t close yet', lead: 'Here’s what to do first.' },
  },
  checksLeft_zero: 'No tries left for up to an hour',
  checksLeft_one: '{{count}} try left',
  checksLeft_other: '{{count}} tries left',
  stillDown: 'Still no answer. Please try again in a few minutes.',
  mismatchAdvice: {
    spelling: {
      title: 'Is it the name on the phone bill?',
      text: 'Carriers copy the ID or residence card: usually family name first, with every middle name. A long name may be cut short.',
    },
    family: {
      title: 'Is the line in a parent’s name?',
      text: 'Ask the carrier to put it in yours (명의 변경). A child can do that with a guardian.',
    },
    company: {
      title: 'Is it a company phone?',
      text: 'Have it put in your name, or use a number of your own.',
    },
  },
  closeBlockers: {
    balance: {
      title: 'You have money left',
      text: 'Spend or send it, or call support to have it paid to your own bank account.',
    },
    pending: {
      title: 'Some money is pending',
      text: 'Let a top-up finish, and claim or cancel transfers waiting in your chats.',
    },
    coupon: { title: 'You have an unused coupon', text: 'Use it, then mark it used.' },
  },
  remedies: {
    edit: 'Edit the details',
    retry: 'Try again',
    back: 'Go back',
    logIn: 'Log in',
    join: 'Join as a new member',
    reset_password: 'Reset my password',
    reset_pin: 'Reset my PIN',
    reset_both: 'I forgot my password too',
    change_number: 'Find it by my former number',
    change_name: 'Change my name',
  },
};
