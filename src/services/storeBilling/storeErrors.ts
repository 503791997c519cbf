import { getNativeErrorCode } from '@/domain/errors';

import { BillingError } from '../billing';

type FailureReason = 'cancelled' | 'alreadyOwned' | 'offline' | 'declined';

const FAILURE_REASONS: Record<string, FailureReason> = {
  STOREKIT_userCancelled: 'cancelled',
  STOREKIT_networkError: 'offline',
  'PLAY_-1': 'offline', // SERVICE_DISCONNECTED
  PLAY_1: 'cancelled', // USER_CANCELED
  PLAY_2: 'offline', // SERVICE_UNAVAILABLE
  PLAY_7: 'alreadyOwned', // ITEM_ALREADY_OWNED
  PLAY_12: 'offline', // NETWORK_ERROR
};

/** Classifies a rejection of `StoreClient` by its `code`. */
export function getFailureReason(error: unknown): FailureReason {
  return FAILURE_REASONS[getNativeErrorCode(error)] ?? 'declined';
}

export function throwBillingError(error: unknown): never {
  if (error instanceof BillingError) throw error;
  const code = getFailureReason(error) === 'offline' ? 'OFFLINE' : 'DECLINED';
  throw new BillingError(code, { cause: error });
}
