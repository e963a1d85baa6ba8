import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { FREE_LIMITS } from '../../domain/freeLimits';

export function ProBenefitsCard(): ReactNode {
  return (
    <Card>
      <ListRow
        title="Unlimited colors and projects"
        subtitle={`Beyond Free’s ${FREE_LIMITS.threads} colors and ${FREE_LIMITS.projects} projects`}
        leading={<IconTile name="infinite" />}
      />
      <ListRow
        title="Match a spot in a photo"
        subtitle="Sampled on your phone, never uploaded"
        leading={<IconTile name="eyedrop-outline" />}
      />
      <ListRow
        title="PDF and CSV export"
        subtitle="For your binder or a spreadsheet"
        leading={<IconTile name="print-outline" />}
      />
    </Card>
  );
}
