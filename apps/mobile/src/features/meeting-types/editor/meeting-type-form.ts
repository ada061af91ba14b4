import {
  meetingTypeInputSchema,
  type MeetingType,
  type MeetingTypeInput,
  type PollInput,
  type User,
} from '@repo/contracts';
import { PALETTE_NAMES, type PaletteName } from '@repo/design-tokens';
import type { Control } from 'react-hook-form';
import * as v from 'valibot';
import { createDefaultPoll } from '../../polls/editor/poll-defaults';

const DEFAULT_GROUP_SEAT_COUNT = 10;

/** Holds the settings of every kind and scope, so that switching between them loses no input. */
export interface MeetingTypeFormValues extends Required<MeetingTypeInput> {
  poll: PollInput;
}

export interface EditorSectionProps {
  control: Control<MeetingTypeFormValues, unknown, MeetingTypeInput>;
  /** The saved type. Absent while creating one. */
  meetingType?: MeetingType;
}

/** Resets the fields that the editor hides for the chosen kind and scope, so that they cannot block a save. */
function resetHiddenFields(values: MeetingTypeFormValues): v.InferInput<typeof meetingTypeInputSchema> {
  const { kind, scope, poll, maxParticipants, hostIds, hostMode } = values;
  return {
    ...values,
    poll: kind === 'poll' ? poll : null,
    maxParticipants: kind === 'group' ? maxParticipants : undefined,
    hostIds: scope === 'organization' ? hostIds : undefined,
    hostMode: kind === 'one_on_one' && scope === 'organization' ? hostMode : 'collective',
  };
}

export const meetingTypeFormSchema = v.pipe(
  v.custom<MeetingTypeFormValues>(() => true),
  v.transform(resetHiddenFields),
  meetingTypeInputSchema,
);

/** Returns the first color of the palette among those that occur least in `usedColors`. */
export function findLeastUsedColor(usedColors: PaletteName[]): PaletteName {
  const countUses = (color: PaletteName): number => usedColors.filter((usedColor) => usedColor === color).length;
  return PALETTE_NAMES.reduce((leastUsed, color) => (countUses(color) < countUses(leastUsed) ? color : leastUsed));
}

export function buildNewFormValues(user: User, meetingTypes: MeetingType[], now: number): MeetingTypeFormValues {
  const hostedTypes = meetingTypes.filter(({ hosts }) => hosts.some(({ id }) => id === user.id));
  return {
    name: '',
    description: '',
    color: findLeastUsedColor(hostedTypes.map(({ color }) => color)),
    kind: 'one_on_one',
    maxParticipants: DEFAULT_GROUP_SEAT_COUNT,
    poll: createDefaultPoll(now, user.timeZone),
    durationMin: 30,
    location: { kind: 'video', value: '' },
    scope: user.organization ? 'organization' : 'personal',
    hostIds: [user.id],
    hostMode: 'collective',
    scheduleId: null,
    slotStepMin: null,
    bufferBeforeMin: 0,
    bufferAfterMin: 0,
    minNoticeMin: 240,
    horizonDays: 60,
    slug: '',
    secret: false,
    active: true,
  };
}

export function buildSavedFormValues(user: User, meetingType: MeetingType, now: number): MeetingTypeFormValues {
  const { kind, maxParticipants, poll, orgId, hosts } = meetingType;
  return {
    ...meetingType,
    maxParticipants: kind === 'group' ? maxParticipants : DEFAULT_GROUP_SEAT_COUNT,
    poll: poll ?? createDefaultPoll(now, user.timeZone),
    scope: orgId ? 'organization' : 'personal',
    hostIds: hosts.map(({ id }) => id),
  };
}
