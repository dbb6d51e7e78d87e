import { DAY_MS } from './durations';

/**
 * @typedef {object} Purchase The store's latest answer about Pro.
 * @property {boolean} proUnlocked
 * @property {string | null} transactionId
 * @property {number | null} verifiedAt
 * @property {'pending' | 'revoked' | null} lockReason
 * @property {number | null} pendingUntil Before this time, a 'notOwned' answer
 *   does not end a pending purchase that the store has never listed.
 */

// StoreKit neither lists a pending purchase nor reports that it was declined.
// An Ask to Buy request expires after 24 hours.
const PENDING_TIMEOUT_MS = DAY_MS;

/** @type {Purchase} */
export const NO_PURCHASE = {
  proUnlocked: false,
  transactionId: null,
  verifiedAt: null,
  lockReason: null,
  pendingUntil: null,
};

const getNotOwnedProperties = (purchase, now) => {
  const { proUnlocked, lockReason, pendingUntil } = purchase;
  if (pendingUntil !== null && now < pendingUntil) {
    return { lockReason: 'pending', pendingUntil };
  }
  const isRevoked = proUnlocked || lockReason === 'revoked';
  return { lockReason: isRevoked ? 'revoked' : null };
};

/**
 * @param {Purchase} purchase
 * @param {object} answer
 * @param {'buy' | 'restore' | 'isOwned'} answer.methodName
 * @param {Ownership} answer.ownership Its status is not 'cancelled'.
 * @param {number} now
 * @returns {Purchase}
 */
export const getNextPurchase = (purchase, { methodName, ownership }, now) => {
  const { status, transactionId } = ownership;
  const verifiedPurchase = { ...NO_PURCHASE, verifiedAt: now };

  if (status === 'owned') {
    return { ...verifiedPurchase, proUnlocked: true, transactionId };
  }
  if (status === 'pending') {
    const pendingUntil = methodName === 'buy' ? now + PENDING_TIMEOUT_MS : null;
    return { ...verifiedPurchase, lockReason: 'pending', pendingUntil };
  }
  return { ...verifiedPurchase, ...getNotOwnedProperties(purchase, now) };
};

export const hasSameOwnership = (purchase, otherPurchase) =>
  Object.keys(NO_PURCHASE)
    .filter(key => key !== 'verifiedAt')
    .every(key => purchase[key] === otherPurchase[key]);
