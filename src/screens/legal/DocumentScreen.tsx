import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SCREEN_MARGIN } from '../../theme';

type Props = PropsWithChildren<{
  title: string;
}>;

/** A scrolling page for reading, with a back button. */
export function DocumentScreen({ title, children }: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 24, paddingTop: 4, paddingHorizontal: SCREEN_MARGIN },
});
