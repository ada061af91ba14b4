import * as v from 'valibot';
import { listBookingRules } from '../src/features/meeting-types/booking-rules';
import {
  buildNewFormValues,
  findLeastUsedColor,
  meetingTypeFormSchema,
} from '../src/features/meeting-types/editor/meeting-type-form';
import { buildListEntries } from '../src/features/meeting-types/list-entries';
import { createNextCandidate } from '../src/features/polls/editor/poll-defaults';
import { findBestCandidate } from '../src/features/polls/results/candidate-ranking';

const SOFIA = { id: 'sofia', displayName: 'Sofia Lind', timeZone: 'UTC', organization: { name: 'Northlight' } };
const RENE = { id: 'rene', displayName: 'René Roy' };

function parseFormValues(values) {
  return v.parse(meetingTypeFormSchema, { ...buildNewFormValues(SOFIA, [], 0), name: 'Review', ...values });
}

describe('the color of a new type', () => {
  test('is the first unused one', () => {
    expect(findLeastUsedColor(['teal', 'purple'])).toBe('blue');
  });

  test('is the least used one when all are in use', () => {
    expect(findLeastUsedColor(['teal', 'teal', 'blue', 'purple', 'pink', 'orange', 'gold'])).toBe('blue');
  });
});

describe('a hidden field does not block a save', () => {
  test('the participant limit of a one-on-one type', () => {
    expect(parseFormValues({ maxParticipants: NaN }).maxParticipants).toBeUndefined();
  });

  test('the round-robin mode of a group', () => {
    expect(parseFormValues({ kind: 'group', hostMode: 'round_robin' }).hostMode).toBe('collective');
  });

  test('the teammates of a personal type', () => {
    expect(parseFormValues({ scope: 'personal', hostIds: ['sofia', 'rene'] }).hostIds).toBeUndefined();
  });
});

test('only the buffers apply to a poll', () => {
  expect(listBookingRules('poll').map(({ name }) => name)).toEqual(['bufferBeforeMin', 'bufferAfterMin']);
});

describe('the list', () => {
  const workshop = { name: 'Workshop', hosts: [SOFIA, RENE] };
  const review = { name: 'Review', hosts: [SOFIA] };

  test('puts a type with other hosts under the organization', () => {
    expect(buildListEntries([workshop, review], SOFIA, '')).toEqual(['Yours', review, 'Northlight', workshop]);
  });

  test('finds a type by words of its name and its host', () => {
    expect(buildListEntries([workshop, review], SOFIA, 'roy work')).toEqual(['Northlight', workshop]);
  });

  test('finds a type by its host, without case or accents', () => {
    expect(buildListEntries([workshop, review], SOFIA, ' RENE ')).toEqual(['Northlight', workshop]);
  });
});

describe('poll candidates', () => {
  function buildCandidate(start, voteCount, state = {}) {
    return { start, voterIds: Array(voteCount).fill('voter'), busyHostIds: [], isPast: false, ...state };
  }

  test('the best candidate is neither past nor busy', () => {
    const candidates = [
      buildCandidate('past', 5, { isPast: true }),
      buildCandidate('busy', 4, { busyHostIds: ['host'] }),
      buildCandidate('free', 1),
    ];

    expect(findBestCandidate(candidates).start).toBe('free');
  });

  test('the earlier candidate wins a tie', () => {
    expect(findBestCandidate([buildCandidate('monday', 2), buildCandidate('tuesday', 2)]).start).toBe('monday');
  });

  test('an added candidate keeps the local time of the last one across a DST change', () => {
    const poll = { candidateSlots: ['2027-03-27T13:00:00.000Z'], closesAt: '2027-03-25T16:00:00.000Z' };

    expect(createNextCandidate(poll, Date.parse('2027-03-22'), 'Europe/Berlin')).toBe('2027-03-28T12:00:00.000Z');
  });
});
