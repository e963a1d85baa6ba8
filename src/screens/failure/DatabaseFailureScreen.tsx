import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import type { OpenFailure } from '../../store/openStores';
import { FailureLayout } from './FailureLayout';

export function DatabaseFailureScreen({
  failure,
  onRetry,
}: {
  readonly failure: OpenFailure;
  readonly onRetry: () => Promise<void>;
}): ReactNode {
  if (failure.reason === 'newerVersion') {
    return (
      <FailureLayout
        title="Update Skeinery"
        hint="Your records were saved by a newer version. They are untouched, and will open once you update."
        detail={failure.detail}
      />
    );
  }
  return (
    <FailureLayout
      title="Your records can’t be opened"
      hint="Nothing was changed or deleted. Check that your phone has free storage, and try again."
      detail={failure.detail}
    >
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </FailureLayout>
  );
}
