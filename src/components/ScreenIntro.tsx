import { StyleSheet, View } from 'react-native';
import { AccentTitle } from './AccentTitle';
import { AppText } from './AppText';

type Props = {
  /** See `AccentTitle` for the markup. */
  title: string;
  message: string;
};

export function ScreenIntro({ title, message }: Props) {
  return (
    <View style={styles.intro}>
      <AccentTitle text={title} />
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 6 },
});
