import { useState, type ReactNode } from 'react';

import { Card } from '../../components/Card';
import {
  EstimateControls,
  type EstimateControlsProps,
} from '../../components/form/EstimateControls';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { formatCount } from '../../domain/textFormat';

/** Starts collapsed, which leaves room for the rows that the settings change. */
export function EstimateCard({ settings, onChange }: EstimateControlsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <ListRow
        aria-expanded={isExpanded}
        title="Skein estimates"
        subtitle={`${settings.fabricCount} count · ${formatCount(settings.strandCount, 'strand')} · ${settings.marginPercent}% margin`}
        leading={<IconTile name="calculator-outline" />}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="muted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <EstimateControls settings={settings} onChange={onChange} />}
    </Card>
  );
}
