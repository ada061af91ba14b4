import { LOCATION_KIND_LABELS, type MeetingType } from '@repo/contracts';
import { formatDuration } from '@repo/time';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { Banner } from '../../ui/banner';
import { Card, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { ScrollContent } from '../../ui/scroll-content';
import { ModalScreen } from '../../ui/stack-screen';
import { Text } from '../../ui/text';
import { formatRuleValue, listBookingRules } from './booking-rules';
import { formatSeatLimit, HOST_MODE_LABELS, KIND_LABELS } from './meeting-type-labels';

/** The settings of a type that the viewer hosts and may not edit. */
export function ReadOnlySettingsScreen({ meetingType }: { meetingType: MeetingType }): ReactNode {
  const { name, description, kind, durationMin, maxParticipants, location, hosts, hostMode, scheduleId } = meetingType;
  const kindLabel = kind === 'group' ? `Group, ${formatSeatLimit(maxParticipants)}` : KIND_LABELS[kind];
  const visibilityLabel = meetingType.secret ? 'Secret' : 'Public';
  return (
    <ModalScreen title="Meeting type" closeLabel="Close">
      <ScrollContent>
        <Text role="heading" size="title">
          {name}
        </Text>
        {description ? <Text color="textMuted">{description}</Text> : null}
        <Banner icon={Lock} tone="neutral" message="Only its owner or an admin can change this meeting type." />
        <Card>
          <ListRow title="Kind" value={kindLabel} />
          <ListRow title="Duration" value={formatDuration(durationMin)} />
          <ListRow title={LOCATION_KIND_LABELS[location.kind]} subtitle={location.value} />
          <ListRow title="Link" value={meetingType.active ? visibilityLabel : 'Off'} />
        </Card>
        <Section title="Hosts" trailing={hosts.length > 1 ? HOST_MODE_LABELS[hostMode] : undefined}>
          <Card>
            {hosts.map(({ id, displayName }) => (
              <ListRow key={id} leading={<Avatar name={displayName} size={32} />} title={displayName} />
            ))}
          </Card>
        </Section>
        <Section title="When">
          <Card>
            {kind !== 'poll' && <ListRow title="Schedule" value={scheduleId ? 'Custom' : 'Global'} />}
            {listBookingRules(kind).map((rule) => (
              <ListRow key={rule.name} title={rule.label} value={formatRuleValue(rule, meetingType[rule.name])} />
            ))}
          </Card>
        </Section>
      </ScrollContent>
    </ModalScreen>
  );
}
