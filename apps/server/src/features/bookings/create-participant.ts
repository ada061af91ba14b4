import type { Participant } from '@repo/contracts';
import type { Context } from '../../context';
import { createId } from '../../database/create-id';
import { matchOrCreateClient, type ClientScope } from '../clients/match-or-create-client';

export type ParticipantDetails = Omit<Participant, 'id' | 'clientId'>;

/** The participant keeps the typed `details`; a matching client stays unchanged. */
export async function createParticipant(
  context: Context,
  scope: ClientScope,
  details: ParticipantDetails,
): Promise<Participant> {
  const client = await matchOrCreateClient(context, scope, details);
  return { ...details, id: createId(), clientId: client._id };
}
