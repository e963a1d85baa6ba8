import { BillingError } from '../services/billing';

/** Settles like `call`, or rejects as unreachable after `timeoutMs`. `call` keeps running. */
export function applyBillingTimeout<Result>(
  call: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new BillingError('unreachable', 'The store isn’t answering. Check your connection.'),
        ),
      timeoutMs,
    );
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
