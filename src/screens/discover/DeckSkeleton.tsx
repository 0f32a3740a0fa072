import { View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { createThemedStyles, radii } from '../../theme';

export function DeckSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.card}>
      <SkeletonBlock radius={0} style={styles.fill} />
      <View style={styles.body}>
        <View style={styles.row}>
          <SkeletonBlock width={48} height={48} radius={radii.button} />
          <View style={[styles.fill, styles.lines]}>
            <SkeletonBlock width="60%" height={18} />
            <SkeletonBlock width="40%" height={12} />
          </View>
        </View>
        <SkeletonBlock width="95%" height={14} />
        <SkeletonBlock width="55%" height={14} />
        <View style={styles.row}>
          <SkeletonBlock width="26%" height={28} radius={radii.round} />
          <SkeletonBlock width="22%" height={28} radius={radii.round} />
          <SkeletonBlock width="28%" height={28} radius={radii.round} />
        </View>
      </View>
    </Skeleton>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  fill: { flex: 1 },
  body: { gap: 14, padding: 16 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { gap: 8 },
}));
