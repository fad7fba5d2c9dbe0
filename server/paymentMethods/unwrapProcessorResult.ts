import { HttpError } from '../http/httpError';
import type { ProcessorResult } from '../payments/processor';

/**
 * For calls that move no money, so an unknown outcome is a definite failure.
 * It answers 424, since clients read a 5xx as "the outcome is unknown".
 */
export function unwrapProcessorResult<Value>(
  result: ProcessorResult<Value>,
): Value {
  if (result.outcome === 'refused') {
    throw new HttpError(422, result.code, result.message);
  }
  if (result.outcome === 'unknown') {
    throw new HttpError(
      424,
      'payment_unavailable',
      'The payment service is not answering, and you were not charged. Try again in a moment.',
    );
  }
  return result.value;
}
