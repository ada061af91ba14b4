import type { ClientInput, clientInputSchema } from '@repo/contracts';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type * as v from 'valibot';
import { Card } from '../../../ui/card';
import { FormTextField } from '../../../ui/form-fields';
import { EMAIL_INPUT_PROPS } from '../../../ui/text-field';
import { TimeZoneRow } from '../../../ui/time-zone-row';
import type { SchemaForm } from '../../../ui/use-schema-form';
import { ClientScopeSection } from '../client-scope-section';
import { PhoneCountryRow } from './phone-country-row';

export type ClientFormValues = v.InferInput<typeof clientInputSchema>;

interface ClientFieldsProps {
  form: SchemaForm<ClientFormValues, ClientInput>;
  isNew: boolean;
  isScopeLocked: boolean;
}

export function ClientFields({ form, isNew, isScopeLocked }: ClientFieldsProps): ReactNode {
  const { control, setFocus, clearErrors } = form;
  const country = useController({ control, name: 'phone.country' }).field;
  const timeZone = useController({ control, name: 'timeZone' }).field;
  const scope = useController({ control, name: 'scope' }).field;
  const hasCallingCode = useWatch({ control, name: 'phone.number' })?.includes('+');
  // Autofill would offer the user's own details instead of the client's.
  const fieldProps = { control, variant: 'row', autoComplete: 'off' } as const;

  function changeCountry(countryCode: string): void {
    country.onChange(countryCode);
    clearErrors('phone.number');
  }

  return (
    <>
      <Card>
        <FormTextField
          {...fieldProps}
          name="name"
          label="Name"
          placeholder="Full name"
          autoFocus={isNew}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('email')}
        />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          {...fieldProps}
          name="email"
          label="Email"
          placeholder="For invitations and reminders"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('phone.number')}
        />
      </Card>
      <Card>
        <FormTextField
          {...fieldProps}
          name="phone.number"
          label="Phone"
          placeholder="For calls, WhatsApp and Viber"
          inputMode="tel"
        />
        {!hasCallingCode && <PhoneCountryRow value={country.value} onChange={changeCountry} />}
      </Card>
      <Card>
        <TimeZoneRow value={timeZone.value} onChange={timeZone.onChange} />
        <FormTextField {...fieldProps} name="notes" label="Notes" placeholder="Clients never see these" multiline />
      </Card>
      <ClientScopeSection value={scope.value ?? 'personal'} onChange={scope.onChange} disabled={isScopeLocked} />
    </>
  );
}
