import type { SwipeDecision } from '../../api/generated/schema';

/** A release beyond this horizontal offset commits the swipe. */
export const COMMIT_DISTANCE = 110;

const COMMIT_VELOCITY = 700;
const MIN_FLING_DISTANCE = 32;

/** Returns the decision of a card released at `offsetX`, or null when it springs back. */
export function getReleaseDecision(offsetX: number, velocityX: number): SwipeDecision | null {
  'worklet';
  const outwardVelocity = velocityX * Math.sign(offsetX);
  const isFlung = Math.abs(offsetX) > MIN_FLING_DISTANCE && outwardVelocity > COMMIT_VELOCITY;
  const isDragged = Math.abs(offsetX) > COMMIT_DISTANCE && outwardVelocity > -COMMIT_VELOCITY;
  if (!isFlung && !isDragged) {
    return null;
  }
  return offsetX > 0 ? 'like' : 'pass';
}
