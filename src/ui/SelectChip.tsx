import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Chip } from './Chip';
import type { Option } from './option';
import { OptionSheet } from './OptionSheet';

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A chip that shows the selected option and opens an OptionSheet. */
export function SelectChip<Value>({ style, ...props }: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selected = props.options.find(option => option.value === props.value);
  const label = selected?.label ?? props.title;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${props.title}: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <OptionSheet
        {...props}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
