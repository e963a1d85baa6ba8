import type { ReactNode } from 'react';

import type { EstimateSettings } from '../../domain/skeinEstimate';
import { Column } from '../layout/Flex';
import { Stepper } from './Stepper';

const CONTROLS = [
  { name: 'fabricCount', label: 'Fabric count', unit: '', range: { min: 6, max: 60, step: 1 } },
  { name: 'strandCount', label: 'Strands', unit: '', range: { min: 1, max: 6, step: 1 } },
  { name: 'marginPercent', label: 'Margin', unit: '%', range: { min: 0, max: 100, step: 5 } },
] as const;

export interface EstimateControlsProps {
  readonly settings: EstimateSettings;
  readonly onChange: (patch: Partial<EstimateSettings>) => void;
}

export function EstimateControls({ settings, onChange }: EstimateControlsProps): ReactNode {
  return (
    <Column gap="xs">
      {CONTROLS.map(({ name, ...stepperProps }) => (
        <Stepper
          key={name}
          {...stepperProps}
          value={settings[name]}
          onStep={(delta) => onChange({ [name]: settings[name] + delta })}
        />
      ))}
    </Column>
  );
}
