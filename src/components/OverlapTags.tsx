import Check from 'lucide-react-native/icons/check';
import { getSharedItems } from '../utils/profileOverlap';
import { Tag } from './Tag';
import { WrapRow } from './WrapRow';

type Props<Value> = {
  values: Value[];
  /** The viewer's own values. Shared values come first, in green. */
  ownValues: Value[];
  getLabel: (value: Value) => string;
};

export function OverlapTags<Value extends string>({ values, ownValues, getLabel }: Props<Value>) {
  const sharedValues = getSharedItems(values, ownValues);
  const otherValues = values.filter(value => !ownValues.includes(value));
  return (
    <WrapRow>
      {sharedValues.map(value => (
        <Tag key={value} tone="success" icon={Check} label={getLabel(value)} />
      ))}
      {otherValues.map(value => (
        <Tag key={value} label={getLabel(value)} />
      ))}
    </WrapRow>
  );
}
