import type { ContactFailure, WriteOutcome } from '../book/contactFailure';
import type { WriteRecord } from './renameLog';
import type { Writer } from './writer';

export interface Attempt {
  record: WriteRecord;
  outcome: WriteOutcome;
  hasWritten?: boolean;
  /** Why the write broke off, so that nobody knows yet what it did. */
  error?: ContactFailure;
}

export async function attemptWrite(
  writer: Writer,
  explain: (error: unknown) => Promise<ContactFailure>,
): Promise<Attempt> {
  const refusal = await writer.precheck().catch(explain);
  if (refusal) return { outcome: refusal, record: writer.toRecord() };
  try {
    return {
      outcome: await writer.write(),
      record: writer.toRecord(),
      hasWritten: true,
    };
  } catch (error) {
    return {
      outcome: 'unconfirmed',
      record: writer.toRecord(),
      error: await explain(error),
    };
  }
}
