import * as v from 'valibot';
import { listBookingRules } from '../src/features/meeting-types/booking-rules';
import {
  buildNewFormValues,
  findLeastUsedColor,
  meetingTypeFormSchema,
} from '../src/features/meeting-types/editor/meeting-type-form';
import { buildListEntries } from '../src/features/meeting-types/list-entries';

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

  test('finds a type by its host, without case or accents', () => {
    expect(buildListEntries([workshop, review], SOFIA, ' RENE ')).toEqual(['Northlight', workshop]);
  });
});
