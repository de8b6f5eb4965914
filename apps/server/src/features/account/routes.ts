import {
  dailyLimitsSchema,
  emptyResponseSchema,
  personalDetailsSchema,
  phoneChangeSchema,
  signInCodeRequestSchema,
  supportInfoSchema,
  userSchema,
  walletSelectorSchema,
} from '@wallet/api/schemas';
import { getSession } from '../../auth/access-control.ts';
import type { Context } from '../../context.ts';
import { getRequestLanguage } from '../../http/request-language.ts';
import type { Server } from '../../http/server.ts';
import { getPersonalDetails } from '../kyc/index.ts';
import { sendSignInCode } from '../sign-in/index.ts';
import { getUser } from '../users/index.ts';
import { assertNewPhone, changePhone } from './change-phone.ts';
import { getDailyLimits } from './get-daily-limits.ts';

export function registerAccountRoutes(server: Server, context: Context): void {
  server.get('/me/details', {
    config: { roles: ['user'] },
    schema: { summary: 'Get the submitted identity details', response: { 200: personalDetailsSchema } },
    handler: (request) => getPersonalDetails(context, getSession(request).userId),
  });

  server.post('/me/phone/code', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Send a code to a new number',
      body: signInCodeRequestSchema,
      response: { 200: emptyResponseSchema },
    },
    handler: async (request) => {
      await assertNewPhone(context, getSession(request), request.body.phone);
      await sendSignInCode(context, { ...request.body, ipAddress: request.ip, language: getRequestLanguage(request) });
      return {};
    },
  });

  server.put('/me/phone', {
    config: { roles: ['user'] },
    schema: { summary: 'Change the phone number', body: phoneChangeSchema, response: { 200: userSchema } },
    handler: async (request) => {
      await changePhone(context, getSession(request), request.body, getRequestLanguage(request));
      return getUser(context, getSession(request));
    },
  });

  server.get('/limits', {
    config: { roles: ['user'] },
    schema: {
      summary: 'Get today’s conversion and bitcoin limits',
      querystring: walletSelectorSchema,
      response: { 200: dailyLimitsSchema },
    },
    handler: (request) => getDailyLimits(context, getSession(request), request.query),
  });

  server.get('/support', {
    config: { roles: 'public' },
    schema: { summary: 'Get the support contact and the retention period', response: { 200: supportInfoSchema } },
    handler: () => ({ ...context.config.supportContact, recordRetentionYears: context.config.recordRetentionYears }),
  });
}
