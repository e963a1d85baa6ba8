import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Row } from '../layout/Flex';

interface ChipGroupProps {
  readonly label: string;
  readonly role?: 'group' | 'radiogroup';
}

export function ChipGroup({
  label,
  role = 'group',
  children,
}: PropsWithChildren<ChipGroupProps>): ReactNode {
  return (
    <View role={role} aria-label={label}>
      <AppText variant="chip" tone="muted">
        {label}
      </AppText>
      <Row shouldWrap style={styles.chips}>
        {children}
      </Row>
    </View>
  );
}

interface ChoiceChipsProps<Value extends string> {
  readonly label: string;
  readonly options: readonly Value[];
  readonly value: string;
  readonly getOptionLabel: (option: Value) => string;
  readonly onChange: (value: Value) => void;
}

export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <ChipGroup role="radiogroup" label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </ChipGroup>
  );
}

// Each chip's touch target already separates the lines.
const styles = StyleSheet.create({ chips: { rowGap: 0 } });
