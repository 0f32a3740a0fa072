import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from './Chip';
import { WrapRow } from './WrapRow';

type Props<Value> = {
  options: readonly Value[];
  selectedValues: Value[];
  getLabel: (value: Value) => string;
  onChange: (selectedValues: Value[]) => void;
  /** With 1, a new choice replaces the old one. Above 1, the rest is disabled at the limit. */
  maxCount?: number;
  /** Hides the unselected options after this many behind "Show all". */
  collapsedCount?: number;
};

export function ChipSelect<Value extends string>({
  options,
  selectedValues,
  getLabel,
  onChange,
  maxCount = Infinity,
  collapsedCount = Infinity,
}: Props<Value>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isAtLimit = maxCount > 1 && selectedValues.length >= maxCount;
  const visibleOptions = options.filter(
    (value, index) => isExpanded || index < collapsedCount || selectedValues.includes(value),
  );

  function toggleValue(value: Value) {
    if (selectedValues.includes(value)) {
      onChange(selectedValues.filter(selectedValue => selectedValue !== value));
    } else {
      onChange(maxCount === 1 ? [value] : [...selectedValues, value]);
    }
  }

  return (
    <WrapRow>
      {visibleOptions.map(value => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={selectedValues.includes(value)}
          isDisabled={isAtLimit && !selectedValues.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
      {options.length > collapsedCount && (
        <Chip
          label={t(isExpanded ? 'common.showFewer' : 'common.showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </WrapRow>
  );
}
