import type { Participant, ParticipantInput } from '@repo/contracts';
import type { Context, UserContext } from '../../context';
import { createId } from '../../database/create-id';
import { requireFound } from '../../http/api-error';
import { buildOwnerVisibilityFilter, canEditRecord } from '../../permissions';
import { matchOrCreateClient, type ClientScope } from '../clients/match-or-create-client';

type ParticipantDetails = Omit<Participant, 'id' | 'clientId'>;

/** The participant keeps the typed `details`; a matching client stays unchanged. */
export async function createParticipant(
  context: Context,
  scope: ClientScope,
  details: ParticipantDetails,
): Promise<Participant> {
  const client = await matchOrCreateClient(context, scope, details);
  return { ...details, id: createId(), clientId: client._id };
}

/** Creates the participant that a host picked from the clients, or typed, for a booking in `scope`. */
export async function createHostParticipant(
  context: UserContext,
  scope: ClientScope,
  { clientId, name, email, phone, timeZone }: ParticipantInput,
  status: Participant['status'],
): Promise<Participant> {
  const { collections, session, actor } = context;
  if (!clientId) {
    // A co-host may not see the owner's clients, so a person whom they type becomes their own client.
    const clientScope = canEditRecord(actor, scope) ? scope : { ownerId: actor.user._id, orgId: scope.orgId };
    const details = {
      name,
      email,
      phoneE164: phone.number,
      timeZone: timeZone ?? actor.user.timeZone,
      uses24HourClock: actor.user.uses24HourClock,
      note: '',
      status,
    };
    return createParticipant(context, clientScope, details);
  }
  const client = requireFound(
    await collections.clients.findOne({ _id: clientId, ...buildOwnerVisibilityFilter(actor) }, { session }),
    'client',
  );
  return {
    id: createId(),
    clientId,
    name: client.name,
    email: client.email,
    phoneE164: client.phoneE164,
    timeZone: client.timeZone ?? actor.user.timeZone,
    uses24HourClock: actor.user.uses24HourClock,
    note: '',
    status,
  };
}
