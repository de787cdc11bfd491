import { expect, test } from 'vitest';
import { relationOf } from './friendship';

const seenByBoth = (status) =>
  ['sender', 'other'].map((id) => relationOf(id, { requesterId: 'sender', status }));

test('people with no request between them are strangers', () => {
  expect(relationOf('sender', null)).toBe('none');
});

test('a request is outgoing for its sender and incoming for the other', () => {
  expect(seenByBoth('pending')).toEqual(['outgoing', 'incoming']);
});

test('an accepted request makes friends both ways', () => {
  expect(seenByBoth('accepted')).toEqual(['friend', 'friend']);
});

test('a declined sender is not told', () => {
  expect(seenByBoth('declined')).toEqual(['outgoing', 'none']);
});
