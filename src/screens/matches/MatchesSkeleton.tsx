import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { radii, SCREEN_MARGIN, sizes } from '../../theme';
import { ROW_LOGO_SIZE } from './MatchRow';

type Props = {
  /** Adds the shapes of the search box and the likes entry above the rows. */
  hasHeader?: boolean;
};

const NAME_WIDTHS = ['56%', '42%', '64%', '48%', '38%', '60%'] as const;

export function MatchesSkeleton({ hasHeader = false }: Props) {
  return (
    <Skeleton style={styles.skeleton}>
      {hasHeader && (
        <View style={styles.header}>
          <SkeletonBlock height={sizes.touchTarget} radius={radii.input} />
          <SkeletonBlock height={64} radius={radii.box} />
        </View>
      )}
      {NAME_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <SkeletonBlock width={ROW_LOGO_SIZE} height={ROW_LOGO_SIZE} radius={radii.box} />
          <View style={styles.texts}>
            <SkeletonBlock width={width} height={14} />
            <SkeletonBlock width="86%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN },
  header: { gap: 12, marginBottom: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 10 },
  texts: { flex: 1, gap: 10 },
});
