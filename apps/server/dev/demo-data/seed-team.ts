import { endpoints, type AssignableRole } from '@repo/contracts';
import type { Context } from '../../src/context';
import { createDemoUser, type DemoUser } from './demo-api';
import { DEMO_TIME_ZONE } from './demo-calendar';

export type DemoTeam = Record<'sofia' | 'jonas' | 'rina' | 'marco', DemoUser>;

export async function seedTeam(context: Context): Promise<DemoTeam> {
  const sofia = await createDemoUser(context, 'Sofia Lind', DEMO_TIME_ZONE);
  await sofia.call(endpoints.createOrganization, { body: { name: 'Northlight Studio' } });

  async function addTeammate(displayName: string, role: AssignableRole, timeZone = DEMO_TIME_ZONE): Promise<DemoUser> {
    const teammate = await createDemoUser(context, displayName, timeZone);
    const { id } = await sofia.call(endpoints.inviteMember, { body: { email: teammate.email, role } });
    await teammate.call(endpoints.acceptInvitation, { params: { id } });
    return teammate;
  }

  return {
    sofia,
    jonas: await addTeammate('Jonas Berg', 'admin'),
    rina: await addTeammate('Rina Shah', 'member', 'Europe/London'),
    marco: await addTeammate('Marco Bianchi', 'member', 'Europe/Rome'),
  };
}
