import { formatPublicLocation } from '@repo/contracts';
import { RADIUS } from '@repo/design-tokens';
import { formatCount, formatDuration } from '@repo/time';
import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import type { HttpContext } from '../../http/app';
import { Avatar } from '../../pages/avatar';
import { Icon } from '../../pages/icon';
import { Layout } from '../../pages/layout';
import { sendPage } from '../../pages/send-page';
import type { UserDocument } from '../auth/collections';
import { findProfileByHandle } from '../auth/profiles';
import type { MeetingTypeDocument } from './collections';
import { formatHostNames, hasTeamHosts } from './host-names';
import { loadProfileListing, type ProfileListing } from './load-profile-listing';

const PROFILE_STYLES = `
.profile section { width: 100%; margin-top: 12px; text-align: left }
.profile section h2 { padding-left: 4px; color: var(--textMuted); font-size: 14px }
.profile section ul { margin-top: 8px }
.member-link { display: flex; align-items: center; gap: 12px; padding: 10px 16px; border: 1px solid transparent; border-radius: ${RADIUS.card}px; background: var(--surface) }
.member-link:hover { border-color: var(--accent) }
.member-link .avatar { width: 40px; height: 40px; font-size: 15px }
.member-link strong { flex: 1 }
`;

function MeetingLink({
  listing,
  meetingType,
}: {
  listing: ProfileListing;
  meetingType: MeetingTypeDocument;
}): JSX.Element {
  const { slug, name, color, description, durationMin, location, kind, maxParticipants } = meetingType;
  const facts = [formatDuration(durationMin), formatPublicLocation(location)];
  if (kind === 'group') facts.push(`Up to ${formatCount(maxParticipants, 'person', 'people')}`);
  return (
    <a class={`meeting-link ${color}`} href={`/${listing.profile.handle}/${slug}`}>
      <span>
        <strong>{name}</strong>
        <span class="muted small">{facts.join(' · ')}</span>
        {hasTeamHosts(meetingType) && (
          <span class="muted small clamp">With {formatHostNames(meetingType, listing.usersById)}</span>
        )}
        {description && <span class="muted small clamp">{description}</span>}
      </span>
      <Icon name="chevronRight" />
    </a>
  );
}

function MemberLink({ member }: { member: UserDocument }): JSX.Element {
  return (
    <a class="member-link" href={`/${member.handle}`}>
      <Avatar name={member.displayName} />
      <strong>{member.displayName}</strong>
      <Icon name="chevronRight" />
    </a>
  );
}

function LinkSection({ heading, links }: { heading: string; links: Child[] }): JSX.Element {
  if (links.length === 0) return <></>;
  return (
    <section>
      <h2>{heading}</h2>
      <ul>
        {links.map((link) => (
          <li>{link}</li>
        ))}
      </ul>
    </section>
  );
}

function formatIntroduction({ bookableTypes, openPolls, members }: ProfileListing): string {
  if (bookableTypes.length > 0) return 'Choose a meeting to see free times.';
  if (openPolls.length > 0) return 'Open a poll to vote on a time.';
  return members.length > 0 ? 'Choose a person to see their meetings.' : 'There is nothing to book here right now.';
}

function ProfilePage({ listing }: { listing: ProfileListing }): JSX.Element {
  const { profile, bookableTypes, openPolls, members } = listing;
  const renderMeetingLink = (meetingType: MeetingTypeDocument): JSX.Element => (
    <MeetingLink listing={listing} meetingType={meetingType} />
  );
  return (
    <Layout title={profile.name} styles={PROFILE_STYLES} isIndexable>
      <div class="profile">
        <Avatar name={profile.name} />
        <h1>{profile.name}</h1>
        <p class="muted">{formatIntroduction(listing)}</p>
        <LinkSection heading="Book a meeting" links={bookableTypes.map(renderMeetingLink)} />
        <LinkSection heading="Vote on a time" links={openPolls.map(renderMeetingLink)} />
        <LinkSection
          heading="Team"
          links={members.map((member) => (
            <MemberLink member={member} />
          ))}
        />
      </div>
    </Layout>
  );
}

export async function showProfilePage(context: Context, http: HttpContext): Promise<Response> {
  const handle = http.req.param('handle') ?? '';
  const profile = requireFound(await findProfileByHandle(context, handle), 'profile');
  if (profile.handle !== handle) return http.redirect(`/${profile.handle}${new URL(http.req.url).search}`);
  return sendPage(http, <ProfilePage listing={await loadProfileListing(context, profile)} />);
}
