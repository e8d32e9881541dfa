export const STORE_UNAVAILABLE_TEXT = {
  title: 'Store unavailable, try again',
  message: 'Check your internet connection.',
};

export const NOTHING_TO_RESTORE_TEXT = {
  title: 'Nothing to restore',
  message: 'The store account on this device has no active subscription.',
};
