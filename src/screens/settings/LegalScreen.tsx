import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import type { ScreenProps } from '../../navigation/routes';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactNode {
  const { title, sections } = LEGAL_DOCUMENTS[route.params.document];
  return (
    <Screen title={title}>
      <ScrollBody>
        {Object.entries(sections).map(([heading, paragraph]) => (
          <Card key={heading} title={heading}>
            <AppText>{paragraph}</AppText>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
