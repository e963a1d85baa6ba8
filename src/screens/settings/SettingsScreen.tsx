import type { ReactNode } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { AboutCard } from './AboutCard';
import { DataCard } from './DataCard';
import { PaletteCard } from './PaletteCard';
import { TierCard } from './TierCard';

export function SettingsScreen(): ReactNode {
  return (
    <Screen title="Settings">
      <ScrollBody>
        <TierCard />
        <DataCard />
        <PaletteCard />
        <AboutCard />
      </ScrollBody>
    </Screen>
  );
}
