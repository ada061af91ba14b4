import { emailSchema, shareEmailInputSchema, type ShareEmailInput, type ShareLinkInput } from '@repo/contracts';
import * as v from 'valibot';

export interface ShareEmailFormValues {
  /** The addresses as typed or pasted. */
  emails: string;
  clientIds: string[];
  message: string;
}

/** Splits at commas, semicolons and whitespace. Of `Name <address>`, as mail apps copy it, the address is kept. */
export function splitEmailAddresses(text: string): string[] {
  return text
    .replace(/"[^"]*"\s*</g, '<')
    .split(/[,;\r\n]/)
    .flatMap((entry) => (entry.includes('<') ? entry.match(/<[^<>]*>?|[^\s<>]*@[^\s<>]*/g) : entry.match(/\S+/g)) ?? [])
    .map((address) => address.replace(/^<|>$/g, ''));
}

function findInvalidAddress(addresses: string[]): string | undefined {
  return addresses.find((address) => !v.is(emailSchema, address));
}

const addressListSchema = v.pipe(
  v.string(),
  v.transform(splitEmailAddresses),
  v.check(
    (addresses) => findInvalidAddress(addresses) === undefined,
    ({ input }) => `“${findInvalidAddress(input)}” isn’t an email address.`,
  ),
);

/** Converts the form's values to the request body that emails the slots of `link`. */
export function createShareEmailFormSchema(
  link: ShareLinkInput,
): v.GenericSchema<ShareEmailFormValues, ShareEmailInput> {
  return v.pipe(
    v.object({ emails: addressListSchema, clientIds: v.array(v.string()), message: v.string() }),
    v.transform((values): v.InferInput<typeof shareEmailInputSchema> => ({ ...link, ...values })),
    shareEmailInputSchema,
  );
}
