import { createNextCandidate } from '../src/features/polls/editor/poll-defaults';
import { findBestCandidate } from '../src/features/polls/results/candidate-ranking';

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
