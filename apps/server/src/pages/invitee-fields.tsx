import { LIMITS } from '@repo/contracts';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { FormError, FormField } from './form-field';
import type { FormState } from './form-state';

/** The fields of `inviteeSchema`, except the time zone and the clock, which come from the `Visitor`. */
export function InviteeFields({ form }: { form: FormState }): JSX.Element {
  return (
    <>
      <FormError form={form} />
      <FormField form={form} name="name" label="Name" autocomplete="name" maxlength={LIMITS.nameLength} required />
      <FormField form={form} name="email" label="Email" type="email" autocomplete="email" required />
      <FormField form={form} name="phone" label="Phone" type="tel" autocomplete="tel" placeholder="+44 20 7946 0958" />
      <FormField form={form} name="note" label="Note" type="multiline" maxlength={LIMITS.longTextLength} />
    </>
  );
}
