/** A page has no address book, so the number is typed or pasted. */
export const HAS_CONTACTS = false;

export const pickContactNumbers = async () => 'refused';
