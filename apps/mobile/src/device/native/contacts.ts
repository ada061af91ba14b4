import { Contact, ContactField, requestPermissionsAsync, type PartialContactDetails } from 'expo-contacts';
import type { DeviceContact } from '../device-services';

const FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.EMAILS, ContactField.PHONES] as const;

/** A mobile number is preferred, because the number is used for WhatsApp and Viber. */
function convertContact({
  id,
  fullName,
  company,
  emails,
  phones,
}: PartialContactDetails<typeof FIELDS>): DeviceContact {
  const mobilePhone = phones.find(({ label }) => /mobil|iphone/i.test(label ?? ''));
  const email = emails[0]?.address ?? null;
  const phone = (mobilePhone ?? phones[0])?.number ?? null;
  return { id, name: fullName || company || email || phone || '', email, phone };
}

export async function readContacts(): Promise<DeviceContact[] | 'denied'> {
  const { granted } = await requestPermissionsAsync();
  if (!granted) return 'denied';
  const contacts = await Contact.getAllDetails(FIELDS);
  return contacts.map(convertContact).filter(({ name }) => name !== '');
}
