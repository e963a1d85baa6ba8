import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { defineStyles } from '../../hooks/defineStyles';

interface FailureLayoutProps {
  readonly title: string;
  readonly hint: string;
  readonly detail: string;
}

/** A full-screen message that depends on neither navigation nor the stores. */
export function FailureLayout({
  title,
  hint,
  detail,
  children,
}: PropsWithChildren<FailureLayoutProps>): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody>
        <EmptyState icon="alert-circle-outline" title={title} hint={hint}>
          {children}
          <AppText selectable variant="caption" tone="muted" isCentered>
            {detail}
          </AppText>
        </EmptyState>
      </ScrollBody>
    </SafeAreaView>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
}));
