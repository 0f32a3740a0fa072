import { View } from 'react-native';
import { createThemedStyles, radii, shadows, sizes } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Value> = {
  /** Read by screen readers. */
  label: string;
  options: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  /** The visible text, where it is shorter than the label. */
  getText?: (value: Value) => string;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
};

export function SegmentedControl<Value extends string | number | null>({
  label,
  options,
  selectedValue,
  getLabel,
  getText = getLabel,
  onChange,
  isDisabled = false,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isDisabled && styles.disabled]}
    >
      {options.map(option => {
        const isSelected = option === selectedValue;
        return (
          <Touchable
            key={String(option)}
            role="radio"
            label={getLabel(option)}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? 'primaryText' : 'text'} isCompact>
              {getText(option)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  disabled: { opacity: 0.45 },
  segment: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.control },
}));
