import type {
  ActiveSubscription,
  ProductSubscription,
  Purchase,
  PurchaseAndroid,
  PurchaseIOS,
} from 'expo-iap';

import {
  PRODUCT_IDS,
  type Price,
  type ProductId,
  type StoreSubscription,
} from '../services/billing-service';

const MICROS_PER_UNIT = 1_000_000;

type WithProductId<Item> = Item & { productId: ProductId };

export type StoreOffer = {
  price: Price;
  /** Identifies the Google Play offer to buy. Null on the App Store. */
  offerToken: string | null;
};

export function hasPremiumProductId<Item extends { productId: string }>(
  item: Item,
): item is WithProductId<Item> {
  return PRODUCT_IDS.some((productId) => productId === item.productId);
}

/** Returns the regular recurring price of `product`. Throws if the store supplied none. */
export function getBaseOffer(product: ProductSubscription): StoreOffer {
  if (product.platform === 'ios') {
    if (!product.price) throw new Error(`Product ${product.id} has no price`);
    const { displayPrice: displayText, price: amount, currency: currencyCode } = product;
    return { price: { displayText, amount, currencyCode }, offerToken: null };
  }

  // A trial or introductory offer has additional pricing phases before the recurring one.
  const baseOffer = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = baseOffer?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (!phase || !baseOffer.offerTokenAndroid) {
    throw new Error(`Product ${product.id} has no base plan`);
  }
  return {
    price: {
      displayText: phase.formattedPrice,
      amount: Number(phase.priceAmountMicros) / MICROS_PER_UNIT,
      currencyCode: phase.priceCurrencyCode,
    },
    offerToken: baseOffer.offerTokenAndroid,
  };
}

/** Ignores `isActive`, which expo-iap 5 reports as false during the billing grace period. */
export function convertAppleSubscription({
  productId,
  expirationDateIOS,
  renewalInfoIOS,
}: WithProductId<ActiveSubscription | PurchaseIOS>): StoreSubscription {
  const expiresAt = expirationDateIOS ?? null;
  const graceExpiresAt = renewalInfoIOS?.gracePeriodExpirationDate ?? null;
  if (expiresAt !== null && graceExpiresAt !== null && graceExpiresAt > expiresAt) {
    return { productId, status: 'grace_period', expiresAt: graceExpiresAt };
  }
  const isCanceled = renewalInfoIOS?.willAutoRenew === false;
  return { productId, status: isCanceled ? 'canceled' : 'renewing', expiresAt };
}

function getGoogleStatus(purchase: PurchaseAndroid): StoreSubscription['status'] {
  if (purchase.purchaseState !== 'purchased') return 'pending';
  if (purchase.isSuspendedAndroid) return 'suspended';
  return purchase.isAutoRenewing ? 'renewing' : 'canceled';
}

function isApplePurchase(purchase: Purchase): purchase is PurchaseIOS {
  return purchase.store === 'apple';
}

export function convertPurchase(purchase: WithProductId<Purchase>): StoreSubscription {
  if (isApplePurchase(purchase)) return convertAppleSubscription(purchase);
  return { productId: purchase.productId, status: getGoogleStatus(purchase), expiresAt: null };
}
