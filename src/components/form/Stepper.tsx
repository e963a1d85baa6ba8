import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../layout/Flex';
import { LiveText } from '../LiveText';

interface StepperProps {
  readonly label: string;
  readonly value: number;
  readonly unit?: string;
  readonly range: { readonly min: number; readonly max: number; readonly step: number };
  readonly onStep: (delta: number) => void;
}

export function Stepper({ label, value, unit = '', range, onStep }: StepperProps): ReactNode {
  const subject = label.toLowerCase();
  return (
    <Row shouldWrap isSpaceBetween>
      <AppText>{label}</AppText>
      <Row gap="xs">
        <IconButton
          label={`Decrease ${subject}`}
          icon="remove"
          isRepeatable
          isDisabled={value - range.step < range.min}
          onPress={() => onStep(-range.step)}
        />
        <LiveText text={`${value}${unit}`} variant="figure" isCentered style={styles.value} />
        <IconButton
          label={`Increase ${subject}`}
          icon="add"
          isRepeatable
          isDisabled={value + range.step > range.max}
          onPress={() => onStep(range.step)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 52 } });
