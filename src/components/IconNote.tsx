import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

type Props = {
  icon: LucideIcon;
  title?: string;
  text: string;
};

/** An explanation beside an icon. */
export function IconNote({ icon, title, text }: Props) {
  return (
    <View style={styles.note}>
      <IconCircle icon={icon} size={44} />
      <View style={styles.texts}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant={title === undefined ? 'body' : 'detail'} color="textMuted">
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
});
