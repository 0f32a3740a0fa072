import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

export type FieldProps = {
  label: string;
  /** Shown opposite the label, such as a counter. */
  note?: string;
  hint?: string;
  error?: string;
};

/** A label above a control, with a hint or an error below it. */
export function Field({ label, note, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {note !== undefined && (
          <AppText variant="caption" color="textMuted">
            {note}
          </AppText>
        )}
      </View>
      {children}
      <ErrorText message={error} />
      {hint !== undefined && !error && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  label: { flex: 1 },
});
