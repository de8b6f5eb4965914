import type { PhoneChange } from '@wallet/api';
import type { Language } from '@wallet/domain';
import type { Session } from '../../auth/sessions.ts';
import { verifyAuthorization } from '../../auth/verify-authorization.ts';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { enqueueNotification } from '../notifications/index.ts';
import { consumeSignInCode } from '../sign-in/index.ts';
import { assignPhone, getUser } from '../users/index.ts';

/** The former number may have a new holder, so the text names neither the user nor the new number. */
const MESSAGE_TEMPLATES: Record<Language, (supportPhone: string) => string> = {
  en: (supportPhone) =>
    `Your Bitcoin Dollar Wallet account moved to another number. If this was not you, call ${supportPhone}.`,
  es: (supportPhone) =>
    `Tu cuenta de Bitcoin Dollar Wallet ahora usa otro número. Si no fuiste tú, llama al ${supportPhone}.`,
};

export async function assertNewPhone(context: Context, session: Session, phone: string): Promise<void> {
  if ((await getUser(context, session)).phone === phone) {
    throw new ApiError('same_phone', `userId=${session.userId} already has this phone`, { field: 'phone' });
  }
}

/** Moves the account to a new number. Only someone with that number's code learns whether it is in use. */
export async function changePhone(
  context: Context,
  session: Session,
  { phone, code, authorization }: PhoneChange,
  language: Language,
): Promise<void> {
  await assertNewPhone(context, session, phone);
  await verifyAuthorization(context, session, authorization);
  await consumeSignInCode(context, phone, code);
  const { phone: formerPhone } = await getUser(context, session);

  await context.database.transaction().execute(async (dbTransaction) => {
    await assignPhone(dbTransaction, session.userId, phone);
    // These sessions have proved nothing but possession of the former number.
    await dbTransaction
      .deleteFrom('sessions')
      .where('userId', '=', session.userId)
      .where('lastUnlockedAt', 'is', null)
      .execute();
    await enqueueNotification(dbTransaction, session.userId, 'phoneChange');
  });

  // The change is committed, so a failure of the gateway must not fail the request.
  await context.gateways.sms
    .sendMessage({ phone: formerPhone, text: MESSAGE_TEMPLATES[language](context.config.supportContact.phone) })
    .catch((error: unknown) => context.logger.error({ err: error }, 'the SMS gateway failed'));
}
