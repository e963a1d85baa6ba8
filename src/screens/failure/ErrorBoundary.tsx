import { Component, useState, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useStores } from '../../context/StoresContext';
import { EXPORT_FAILURE_MESSAGE } from '../../hooks/useStatusMessages';
import { exportBackupJson } from '../../store/exports';
import { FailureLayout } from './FailureLayout';

interface CrashScreenProps {
  readonly detail: string;
  readonly onRetry: () => void;
  readonly onGoBack: (() => void) | undefined;
}

function CrashScreen({ detail, onRetry, onGoBack }: CrashScreenProps): ReactNode {
  const stores = useStores();
  const [hasExportFailed, setHasExportFailed] = useState(false);

  function retryWithDefaultView(): void {
    stores.viewStore.setState(stores.viewStore.getInitialState());
    onRetry();
  }

  function exportRecords(): Promise<void> {
    setHasExportFailed(false);
    return exportBackupJson(stores).catch(() => setHasExportFailed(true));
  }

  return (
    <FailureLayout
      title="Something went wrong"
      hint="This screen couldn’t be shown. Your records are safe."
      detail={detail}
    >
      {onGoBack ? (
        <Button label="Go back" onPress={onGoBack} />
      ) : (
        <Button label="Try again" onPress={retryWithDefaultView} />
      )}
      <Button label="Export JSON" icon="share-outline" variant="soft" onPress={exportRecords} />
      {hasExportFailed && <Notice text={EXPORT_FAILURE_MESSAGE} isError />}
    </FailureLayout>
  );
}

interface ErrorBoundaryState {
  readonly errorDetail: string | null;
}

/** Replaces children that throw with a way back and a backup export. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ readonly onGoBack?: () => void }>,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { errorDetail: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { errorDetail: String(error) };
  }

  override render(): ReactNode {
    const { errorDetail } = this.state;
    if (errorDetail === null) return this.props.children;
    return (
      <CrashScreen
        detail={errorDetail}
        onGoBack={this.props.onGoBack}
        onRetry={() => this.setState({ errorDetail: null })}
      />
    );
  }
}
