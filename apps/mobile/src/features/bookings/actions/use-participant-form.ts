import { participantInputSchema, type ClientSummary, type ParticipantInput } from '@repo/contracts';
import type * as v from 'valibot';
import { useDeviceServices } from '../../../device/device-services';
import { useSchemaForm, type SchemaForm } from '../../../ui/use-schema-form';

type ParticipantValues = v.InferInput<typeof participantInputSchema>;

export interface ParticipantForm extends SchemaForm<ParticipantValues, ParticipantInput> {
  /** Undefined returns to blank fields for a new person. */
  selectClient: (client: ClientSummary | undefined) => void;
}

/** The form for an existing client or a typed person. With a `clientId`, the other values serve only for display. */
export function useParticipantForm(
  onSubmit: (participant: ParticipantInput) => Promise<unknown>,
  initialClient?: ClientSummary,
): ParticipantForm {
  const { countryCode } = useDeviceServices().getLocale();

  function buildValues(client: ClientSummary | undefined): ParticipantValues {
    return {
      clientId: client?.id,
      name: client?.name ?? '',
      email: client?.email ?? '',
      phone: { number: '', country: countryCode },
      timeZone: client?.timeZone ?? null,
    };
  }

  const form = useSchemaForm({ schema: participantInputSchema, defaultValues: buildValues(initialClient), onSubmit });
  return { ...form, selectClient: (client) => form.reset(buildValues(client)) };
}
