import type { Voter } from '@repo/contracts';
import { formatCount, getTimeZoneCity } from '@repo/time';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTimeFormatter } from '../../../device/use-time-formatter';
import { Avatar } from '../../../ui/avatar';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useCurrentUser, useViewerTimeFormatter } from '../../auth/current-user';

const MAX_AVATAR_COUNT = 6;

function VoterRow({ voter: { name, email, note, timeZone }, start }: { voter: Voter; start: number }): ReactNode {
  const { formatDateTime } = useTimeFormatter(timeZone);
  const isInOtherZone = timeZone !== useCurrentUser().timeZone;
  const lines = [
    email,
    isInOtherZone && `${formatDateTime(start)} in ${getTimeZoneCity(timeZone)}`,
    note && `“${note}”`,
  ];
  return (
    <ListRow isEmphasized leading={<Avatar name={name} />} title={name} subtitle={lines.filter(Boolean).join('\n')} />
  );
}

/** The avatars of one candidate's voters. A press lists their names. */
export function VoterAvatars({ voters, start }: { voters: Voter[]; start: number }): ReactNode {
  const startText = useViewerTimeFormatter().formatDateTime(start);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The "+3" label takes the position of the last avatar.
  const visibleVoters = voters.length > MAX_AVATAR_COUNT ? voters.slice(0, MAX_AVATAR_COUNT - 1) : voters;
  const hiddenCount = voters.length - visibleVoters.length;
  return (
    <>
      <Touchable
        aria-label={`See who voted for ${startText}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.avatars}
      >
        {visibleVoters.map(({ id, name }) => (
          <Avatar key={id} name={name} size={28} />
        ))}
        {hiddenCount > 0 && (
          <Text size="small" weight="medium" color="textMuted" isTabular>
            +{hiddenCount}
          </Text>
        )}
        <Icon icon={ChevronRight} size={16} />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={`${startText} · ${formatCount(voters.length, 'vote')}`} onClose={() => setIsSheetOpen(false)}>
          <Card>
            {voters.map((voter) => (
              <VoterRow key={voter.id} voter={voter} start={start} />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  avatars: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
});
