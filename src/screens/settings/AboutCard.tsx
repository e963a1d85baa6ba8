import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import appConfig from '../../../app.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { APPROXIMATION_NOTE, INDEPENDENCE_NOTE } from '../../domain/notices';
import { REFERENCE_TABLES } from '../../domain/reference/referenceColors';
import { SettingsRow } from './SettingsRow';

const NOTES = [
  APPROXIMATION_NOTE,
  INDEPENDENCE_NOTE,
  ...REFERENCE_TABLES.map((table) => table.credit),
];

export function AboutCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <Card
      title="About"
      icon="information-circle-outline"
      detail={`Skeinery ${appConfig.expo.version}`}
    >
      {NOTES.map((note) => (
        <AppText key={note} variant="caption" tone="muted">
          {note}
        </AppText>
      ))}
      <SettingsRow
        label="Privacy"
        icon="shield-checkmark-outline"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
      <SettingsRow
        label="Terms"
        icon="document-text-outline"
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
    </Card>
  );
}
