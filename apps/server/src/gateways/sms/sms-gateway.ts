export interface SmsMessage {
  /** E.164 */
  phone: string;
  text: string;
}

export interface SmsGateway {
  /** Resolves when the gateway has accepted `message`. */
  sendMessage: (message: SmsMessage) => Promise<void>;
}
