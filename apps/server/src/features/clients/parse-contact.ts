import { clientInputSchema, type ContactSkipReason, type ImportedContact } from '@repo/contracts';
import * as v from 'valibot';
import type { ClientContact } from './collections';

export type ParsedContact = { contact: ClientContact } | { skipReason: ContactSkipReason };

function getSkipReason(issue: v.BaseIssue<unknown>): ContactSkipReason {
  const fieldPath = v.getDotPath(issue);
  if (fieldPath === 'name') return issue.type === 'max_length' ? 'name_too_long' : 'missing_name';
  return fieldPath === 'email' ? 'invalid_email' : 'invalid_phone';
}

/** Applies the rules of the client form to one device contact. */
export function parseContact({ name, email, phone }: ImportedContact, phoneCountry: string | null): ParsedContact {
  const result = v.safeParse(clientInputSchema, { name, email, phone: { number: phone, country: phoneCountry } });
  if (!result.success) return { skipReason: getSkipReason(result.issues[0]) };
  const contact = { ...result.output, phoneE164: result.output.phone.number };
  // Without either value, a repeated import could not recognize the contact.
  return contact.email || contact.phoneE164 ? { contact } : { skipReason: 'missing_email_and_phone' };
}
