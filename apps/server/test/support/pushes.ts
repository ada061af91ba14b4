import { endpoints } from '@repo/contracts';

/** Registers a push token named after the user's handle, such as 'ExpoPushToken[sofia]', and returns it. */
export async function registerPushToken(user, token = `ExpoPushToken[${user.handle}]`) {
  await user.call(endpoints.registerPushToken, { body: { token } });
  return token;
}

/** Runs the due jobs, then returns the pushes sent since the previous call. */
export async function deliverPushes(server) {
  await server.runDueJobs();
  return server.pushSender.messages.splice(0);
}
