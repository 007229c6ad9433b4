import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { fireEvent, screen } from 'expo-router/testing-library';

import { open, press, settle } from '@/jest/app';
import { server } from '@/jest/server';

const lookedUp = () => server.callsTo('lookUpRecipient').map(({ data }) => data);

async function pickContact({ granted = true, numbers = [] }) {
  requestPermissionsAsync.mockResolvedValue({ granted });
  Contact.presentPicker.mockResolvedValue({
    getPhones: async () => numbers.map((number) => ({ number })),
  });
  await open('/chat/new');
  await press('Pick a contact');
}

test('only the mobile number of a picked contact leaves the phone', async () => {
  await pickContact({ numbers: ['02-123-4567', '+82 (10) 0000 0001'] });

  expect(screen.getByDisplayValue('010-0000-0001')).toBeOnTheScreen();
  expect(lookedUp()).toEqual([{ phone: '+821000000001' }]);
});

test('a contact with no mobile number says so', async () => {
  await pickContact({ numbers: ['02-123-4567'] });

  expect(screen.getByText(/no Korean mobile number/)).toBeOnTheScreen();
  expect(lookedUp()).toEqual([]);
});

test('with the permission refused, a number can still be typed', async () => {
  await pickContact({ granted: false });
  expect(screen.getByText(/can’t open your contacts/)).toBeOnTheScreen();
  expect(Contact.presentPicker).not.toHaveBeenCalled();

  fireEvent.changeText(screen.getByLabelText('Mobile number'), '01000000001');
  await settle();
  expect(screen.getByText('Is this them?')).toBeOnTheScreen();
});
