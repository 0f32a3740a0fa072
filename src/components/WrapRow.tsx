import { StyleSheet, View, type ViewProps } from 'react-native';

/** Lays out chips or tags in lines. */
export function WrapRow({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
