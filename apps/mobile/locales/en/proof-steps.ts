import type { proofSteps as korean } from '../ko/proof-steps';

export const proofSteps: typeof korean = {
  progress: 'Step {{place}} of {{total}}',
  restarted: {
    wrongCodes: 'The code was wrong 5 times. Check your details and get a new one.',
    expired: 'Time ran out, so we’ve gone back to the start. Please try again.',
  },
  person: {
    prompts: {
      join: {
        heading: 'Confirm your phone',
        lead: 'It must be in your own name. You need no bank account or card.',
      },
      reset_password: {
        heading: 'First, confirm it’s you',
        lead: 'After a text code and your PIN, you choose a new password.',
      },
      reset_pin: {
        heading: 'First, confirm it’s you',
        lead: 'After a text code and your password, you choose a new PIN.',
      },
      reset_both: {
        heading: 'First, confirm it’s you',
        lead: 'If 72 hours have passed since you called, a text code is all you need.',
      },
      lock: {
        heading: 'First, confirm it’s you',
        lead: 'Your wallet locks as soon as you enter the text code.',
      },
      unlock: {
        heading: 'First, confirm it’s you',
        lead: 'Unlocking takes a text code, your password and your PIN.',
      },
      change_number: {
        heading: 'Let’s check your new number',
        lead: 'After a text code, your password and your PIN, your money and chats move to it.',
      },
      change_name: {
        heading: 'Let’s check your new name',
        lead: 'Change it with your mobile carrier first, then enter it here.',
      },
      guardian: {
        heading: 'Now your guardian’s details',
        lead: 'Under 14, you need a parent or legal guardian to agree. Ask them to fill this in.',
      },
    },
    name: 'Full name',
    newName: 'New full name',
    nameHint: 'As on the ID or residence card, in the same order',
    birthDate: 'Date of birth',
    birthDateHint: 'Year, month, day: 19900105',
    bornOn: 'Born on {{date, date}}',
    phone: 'Mobile number',
    newPhone: 'New mobile number',
    formerPhone: 'Former mobile number',
    moved: 'My number has changed',
  },
  consent: {
    label: 'I agree to the carrier check',
    summary: 'The name, birth date and number go to the carrier, to confirm whose line it is.',
    read: 'Read about the carrier check',
    title: 'Agree to the carrier check',
    terms: {
      what: { title: 'What we send', text: 'Name, date of birth and mobile number' },
      who: { title: 'Who gets it', text: 'Mobile carriers' },
      why: {
        title: 'Why',
        text: 'To confirm the line is in your name, and whether its holder or SIM has changed.',
      },
      kept: {
        title: 'What we keep',
        text: 'When and why we checked, the carrier, the result and this consent',
      },
      choice: { title: 'If you don’t agree', text: 'Nothing is sent, but you can’t go on.' },
    },
    agree: 'Agree',
  },
  code: {
    applicant: {
      matched: 'The line is in your name',
      heading: 'Enter your code',
      lead: 'We texted it to {{phone}}.',
    },
    guardian: {
      matched: 'The line is in your guardian’s name',
      heading: 'Enter your guardian’s code',
      lead: 'Sent to {{phone}}. Entering it records that they agree to your joining.',
    },
    label: '6-digit code',
    hint: 'It’s checked automatically. Our staff never ask for it.',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}} s',
    resent: 'We sent a new code',
    changeNumber: 'Edit number',
    undelivered: {
      title: 'The text wasn’t delivered',
      message: 'Check the phone’s signal and spam filter, then ask for a new code.',
    },
  },
  password: {
    heading: 'Enter your password',
    lead: 'The one you log in with now.',
    label: 'Password',
    forgot: 'Forgot password?',
    wrong: 'That password isn’t right.',
    tooSoon: 'After several wrong passwords, you need to wait a little.',
    wait: 'You can try again in {{time}}',
  },
  pin: {
    heading: 'Enter your PIN',
    lead: 'The one you send and pay with now.',
    closingLead: 'Your wallet closes as soon as you enter it.',
    label: '6-digit PIN',
    forgot: 'Forgot PIN?',
  },
  newPassword: {
    first: 'Create a password',
    another: 'Choose a new password',
    lead: 'You’ll log in with this and your mobile number.',
    repeat: 'Confirm password',
  },
  newPin: {
    first: 'Create a PIN',
    another: 'Choose a new PIN',
    lead: 'You’ll enter it each time you send or pay.',
    label: 'Enter 6 digits',
    repeat: 'Enter it once more',
    keep: 'Keep the PIN I chose',
  },
  rules: {
    met: 'Met',
    unmet: 'Not met',
    password_length: '8–20 characters',
    password_characters: 'Only A–Z and 0–9',
    password_needs_letter: 'A letter',
    password_needs_digit: 'A digit',
    pin_digits: '6 digits',
    pin_all_same: 'Not all alike',
    pin_straight_run: 'Not a run',
  },
  email: {
    first: { heading: 'Finally, your e-mail', submit: 'Open my wallet' },
    another: { heading: 'Enter your new e-mail', submit: 'Save e-mail' },
    lead: 'For receipts and security notices.',
    label: 'E-mail',
    hint: 'An address shared with family is fine.',
  },
};
