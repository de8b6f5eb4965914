import type { Language } from '@wallet/domain';
import pLimit from 'p-limit';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceIpLimit, enforcePhoneLimits } from './rate-limits.ts';
import { CODE_LIFETIME_MINUTES, createSignInCode } from './sign-in-codes.ts';

const MESSAGE_TEMPLATES: Record<Language, (code: string) => string> = {
  en: (code) =>
    `${code} is your Bitcoin Dollar Wallet code. It expires in ${CODE_LIFETIME_MINUTES} minutes. Never share it.`,
  es: (code) =>
    `${code} es tu código de Bitcoin Dollar Wallet. Vence en ${CODE_LIFETIME_MINUTES} minutos. No lo compartas.`,
};

/** Code requests are public, so they get two pooled connections. Waiting for the SMS gateway needs none. */
const runLimited = pLimit(2);

interface SendSignInCodeInput {
  phone: string;
  ipAddress: string;
  language: Language;
}

/** Sends a one-time code by SMS. The result is the same for known and unknown numbers. */
export async function sendSignInCode(
  context: Context,
  { phone, ipAddress, language }: SendSignInCodeInput,
): Promise<void> {
  const code = await runLimited(async () => {
    await enforceIpLimit(context, 'codeRequestByIp', ipAddress);
    await enforcePhoneLimits(context, phone);
    return createSignInCode(context, phone);
  });
  try {
    await context.gateways.sms.sendMessage({ phone, text: MESSAGE_TEMPLATES[language](code) });
  } catch (error) {
    context.logger.error({ err: error }, 'the SMS gateway failed');
    throw new ApiError('sms_unavailable', 'the SMS gateway did not accept the sign-in code');
  }
}
