import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radii } from '../../theme';

const BUBBLES = [
  { width: '68%', height: 64, isOwn: false },
  { width: '54%', height: 42, isOwn: true },
  { width: '72%', height: 64, isOwn: true },
  { width: '46%', height: 42, isOwn: false },
] as const;

export function ChatSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {BUBBLES.map(({ width, height, isOwn }) => (
        <SkeletonBlock
          key={width}
          width={width}
          height={height}
          radius={radii.bubble}
          style={isOwn && styles.own}
        />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: 12, overflow: 'hidden', padding: 16 },
  own: { alignSelf: 'flex-end' },
});
