import fs from 'node:fs';
import path from 'node:path';

export type TestOutcome = 'approve' | 'decline' | 'timeout';

export interface StandInPayment {
  processorReference: string;
  userId: string;
  amountCents: number;
  saveMethod: boolean;
  /** What authorizing does; null until the traveler approves. */
  testOutcome: TestOutcome | null;
  state:
    | 'created'
    | 'declined'
    | 'authorized'
    | 'captured'
    | 'voided'
    | 'refunded';
  orderId?: string;
  /** Epoch milliseconds until which every call about this payment times out. */
  timesOutUntil?: number;
}

/**
 * With `filePath`, each change is appended as a JSON line, so payments survive
 * a restart and are shared by dev servers that use the same file.
 */
export function createStandInStore(filePath?: string) {
  const payments = new Map<string, StandInPayment>();
  let readOffset = 0;

  function readAppendedLines() {
    if (!filePath) {
      return;
    }
    const size = fs.statSync(filePath, { throwIfNoEntry: false })?.size ?? 0;
    if (size <= readOffset) {
      return;
    }
    const bytes = Buffer.alloc(size - readOffset);
    const descriptor = fs.openSync(filePath, 'r');
    fs.readSync(descriptor, bytes, { position: readOffset });
    fs.closeSync(descriptor);

    // The text after the last newline is a write still in progress.
    for (const line of bytes.toString().split('\n').slice(0, -1)) {
      const payment: StandInPayment = JSON.parse(line);
      payments.set(payment.processorReference, payment);
    }
    readOffset += bytes.lastIndexOf('\n') + 1;
  }

  if (filePath) {
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
  }

  return {
    findPayment(processorReference: string): StandInPayment | undefined {
      readAppendedLines();
      return payments.get(processorReference);
    },
    listPayments(): StandInPayment[] {
      readAppendedLines();
      return [...payments.values()];
    },
    savePayment(payment: StandInPayment): StandInPayment {
      payments.set(payment.processorReference, payment);
      if (filePath) {
        fs.appendFileSync(filePath, `${JSON.stringify(payment)}\n`);
      }
      return payment;
    },
  };
}

export type StandInStore = ReturnType<typeof createStandInStore>;
