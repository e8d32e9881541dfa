export type Mailer = {
  /** Resolves when the message is accepted for delivery, or throws service_unavailable. */
  sendSignInCode(email: string, code: string): Promise<void>;
};
