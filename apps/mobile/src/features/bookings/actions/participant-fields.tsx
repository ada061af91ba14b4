import type { ClientSummary } from '@repo/contracts';
import BookUser from 'lucide-react-native/icons/book-user';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Avatar } from '../../../ui/avatar';
import { IconButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FormTextField } from '../../../ui/form-fields';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { EMAIL_INPUT_PROPS } from '../../../ui/text-field';
import { TimeZoneRow } from '../../../ui/time-zone-row';
import { useCurrentUser } from '../../auth/current-user';
import { ClientPickerSheet } from '../../clients/client-picker-sheet';
import { PhoneCountryRow } from '../../clients/editor/phone-country-row';
import type { ParticipantForm } from './use-participant-form';

interface ParticipantFieldsProps {
  form: ParticipantForm;
  /** Filters the clients that can be picked. */
  isEligible?: (client: ClientSummary) => boolean;
}

function NewPersonFields({ form: { control, setFocus, clearErrors } }: ParticipantFieldsProps): ReactNode {
  const viewerTimeZone = useCurrentUser().timeZone;
  const { field: timeZoneField } = useController({ control, name: 'timeZone' });
  const { field: countryField } = useController({ control, name: 'phone.country' });
  const phoneNumber = useWatch({ control, name: 'phone.number' });

  function changeCountry(countryCode: string): void {
    countryField.onChange(countryCode);
    clearErrors('phone.number');
  }

  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        variant="row"
        placeholder="Or type someone new"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label="Email"
        variant="row"
        placeholder="Optional"
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('phone.number')}
      />
      <FormTextField
        control={control}
        name="phone.number"
        label="Phone"
        variant="row"
        placeholder="Optional"
        inputMode="tel"
      />
      {phoneNumber && !phoneNumber.includes('+') ? (
        <PhoneCountryRow value={countryField.value} onChange={changeCountry} />
      ) : null}
      <TimeZoneRow value={timeZoneField.value ?? viewerTimeZone} onChange={timeZoneField.onChange} />
    </Card>
  );
}

/** Picks an existing client, or takes the details of a new one. */
export function ParticipantFields({ form, isEligible }: ParticipantFieldsProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { clientId, name = '', email } = useWatch({ control: form.control });

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  if (clientId) {
    return (
      <Card>
        <ListRow
          isEmphasized
          leading={<Avatar name={name} />}
          title={name}
          subtitle={email || 'No email address'}
          error={form.formState.errors.clientId?.message}
          trailing={
            <IconButton
              variant="filled"
              icon={X}
              label="Choose someone else"
              onPress={() => form.selectClient(undefined)}
            />
          }
        />
      </Card>
    );
  }
  return (
    <Column gap="sm">
      <Card>
        <ListRow icon={BookUser} color="accent" isEmphasized title="Choose from clients" onPress={openPicker} />
      </Card>
      <NewPersonFields form={form} />
      {isPickerOpen && (
        <ClientPickerSheet
          title="Choose a client"
          isEligible={isEligible}
          onSelect={form.selectClient}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
