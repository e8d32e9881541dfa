export const WRITE_FAILURE_HINT = 'Free up some storage on this device, then try again.';
