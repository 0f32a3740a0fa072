import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';

type Props = PropsWithChildren<{
  title: string;
}>;

export function Section({ title, children }: Props) {
  return (
    <View>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 4 },
});
