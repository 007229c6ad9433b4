import type { proofActs as korean } from '../ko/proof-acts';

export const proofActs: typeof korean = {
  acts: {
    join: { title: 'Join' },
    reset_password: {
      title: 'Reset password',
      done: {
        heading: 'Your password has been reset',
        lead: 'Use the new one next time you log in.',
      },
    },
    reset_pin: {
      title: 'Reset PIN',
      done: { heading: 'Your PIN has been reset', lead: 'Use the new one to send and pay.' },
    },
    reset_both: {
      title: 'Reset both',
      done: {
        heading: 'Your password and PIN have been reset',
        lead: 'Your money and chats are as you left them.',
      },
    },
    lock: {
      title: 'Lock service',
      done: {
        heading: 'Your wallet is now locked',
        lead: 'Nobody can spend from it. To use it again, log in and choose Unlock.',
      },
    },
    unlock: {
      title: 'Unlock',
      done: { heading: 'Your lock is lifted', lead: 'Your money and chats are as you left them.' },
    },
    change_number: {
      title: 'Change number',
      done: {
        heading: 'Your wallet has moved',
        lead: 'Your money and chats came with it. Log in with the new number from now on.',
      },
    },
    change_name: {
      title: 'Change name',
      done: {
        heading: 'Your name has been changed',
        lead: 'Your money and chats are as you left them.',
      },
    },
    change_password: {
      title: 'Change password',
      done: {
        heading: 'Your password has been changed',
        lead: 'Use the new one next time you log in.',
      },
    },
    change_pin: {
      title: 'Change PIN',
      done: { heading: 'Your PIN has been changed', lead: 'Use the new one to send and pay.' },
    },
    change_email: {
      title: 'Change e-mail',
      done: {
        heading: 'Your e-mail has been changed',
        lead: 'Receipts and security notices now go to the new address.',
      },
    },
    close: { title: 'Close wallet' },
  },
  briefings: {
    permit: {
      heading: 'Forgot both? There’s a way back',
      lead: 'It goes through support, so that someone who finds your phone can’t take your money.',
      call: { title: '1. Call support', text: 'They check it’s you and allow one reset.' },
      wait: {
        title: '2. Wait 72 hours',
        text: 'Logging in with your password meanwhile cancels it.',
      },
      reset: {
        title: '3. Come back here',
        text: 'Confirm your phone, then choose a new password and PIN.',
      },
      proceed: 'I’ve already called',
    },
    closing: {
      heading: 'Before you close your wallet',
      lead: 'A closed wallet can’t be reopened.',
      empty: {
        title: 'It must be empty',
        text: 'No balance, nothing pending and no unused coupon.',
      },
      stops: {
        title: 'Chats and allowances stop',
        text: 'You get no new messages, and allowances end both ways.',
      },
      records: { title: 'Records are kept', text: 'You can join again for a new wallet any time.' },
      proceed: 'Continue to close',
    },
  },
  paused:
    'Your SIM or number changed recently, so for safety sending and paying wait until {{until, dayTime}}. You can still receive money.',
};
