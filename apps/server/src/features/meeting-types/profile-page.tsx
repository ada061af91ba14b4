import { formatPublicLocation } from '@repo/contracts';
import { formatDuration } from '@repo/time';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import type { HttpContext } from '../../http/app';
import { Avatar } from '../../pages/avatar';
import { Icon } from '../../pages/icon';
import { Layout } from '../../pages/layout';
import { sendPage } from '../../pages/send-page';
import { findProfileByHandle, type Profile } from '../auth/profiles';
import type { MeetingTypeDocument } from './collections';

function ProfilePage({
  profile,
  meetingTypes,
}: {
  profile: Profile;
  meetingTypes: MeetingTypeDocument[];
}): JSX.Element {
  return (
    <Layout title={profile.name} isIndexable>
      <div class="profile">
        <Avatar name={profile.name} />
        <h1>{profile.name}</h1>
        <p class="muted">
          {meetingTypes.length > 0 ? 'Choose a meeting to see free times.' : 'There is nothing to book here right now.'}
        </p>
        <ul>
          {meetingTypes.map(({ slug, name, color, description, durationMin, location }) => (
            <li>
              <a class={`meeting-link ${color}`} href={`/${profile.handle}/${slug}`}>
                <span>
                  <strong>{name}</strong>
                  <span class="muted small">
                    {formatDuration(durationMin)} · {formatPublicLocation(location)}
                  </span>
                  {description && <span class="muted small clamp">{description}</span>}
                </span>
                <Icon name="chevronRight" />
              </a>
            </li>
          ))}
        </ul>
      </div>
    </Layout>
  );
}

export async function showProfilePage(context: Context, http: HttpContext): Promise<Response> {
  const handle = http.req.param('handle') ?? '';
  const profile = requireFound(await findProfileByHandle(context, handle), 'profile');
  if (profile.handle !== handle) return http.redirect(`/${profile.handle}`);
  const meetingTypes = await context.collections.meetingTypes
    .find({ profileId: profile.id, active: true, secretToken: null })
    .sort({ createdAt: 1 })
    .toArray();
  return sendPage(http, <ProfilePage profile={profile} meetingTypes={meetingTypes} />);
}
