import { COMMIT_DISTANCE, getReleaseDecision } from './swipeMotion';

test.each([
  ['a slow drag beyond the threshold to the right', COMMIT_DISTANCE + 1, 0, 'like'],
  ['a slow drag beyond the threshold to the left', -COMMIT_DISTANCE - 1, 0, 'pass'],
  ['a slow drag up to the threshold', COMMIT_DISTANCE, 0, null],
  ['a short fling to the right', 50, 1_200, 'like'],
  ['a short fling to the left', -50, -1_200, 'pass'],
  ['a fast movement of a few points', 10, 1_200, null],
  ['a fling back from beyond the threshold', COMMIT_DISTANCE + 40, -1_200, null],
])('%s', (_, offsetX, velocityX, expected) => {
  expect(getReleaseDecision(offsetX, velocityX)).toBe(expected);
});
