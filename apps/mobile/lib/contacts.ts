import { Contact, requestPermissionsAsync } from 'expo-contacts';

export const HAS_CONTACTS: boolean = true;

/** The numbers of the one contact that the member picks. The address book itself is never read. */
export async function pickContactNumbers(): Promise<string[] | 'refused' | 'cancelled'> {
  if (!(await requestPermissionsAsync()).granted) return 'refused';
  const contact = await Contact.presentPicker();
  if (!contact) return 'cancelled';
  return (await contact.getPhones()).flatMap(({ number }) => number ?? []);
}
