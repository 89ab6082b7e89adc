import { z } from 'zod';
import { defineCall } from '../calls/defineCall';
import { ageDetailsSchema, displayNameSchema, type Account } from './account';
import { exportCursorSchema, type ExportPart } from './dataExport';

export const accountCalls = {
  createAccount: defineCall<Account>()({
    input: ageDetailsSchema.extend({ displayName: displayNameSchema }),
    perHour: 20,
    needs: 'signIn',
  }),
  setAiConsent: defineCall()({ input: z.object({ given: z.boolean() }), perHour: 60 }),
  // A suspended account keeps the right to its data, so these ask only for a sign-in.
  exportMyData: defineCall<ExportPart>()({
    input: z.object({}),
    perHour: 6,
    needs: 'signIn',
  }),
  exportMore: defineCall<ExportPart>()({
    input: exportCursorSchema,
    perHour: 200,
    needs: 'signIn',
  }),
  deleteAccount: defineCall()({ input: z.object({}), perHour: 10, needs: 'signIn' }),
};

export const accountReasons = [
  'account.errors.underAge',
  'account.errors.notAvailable',
  'account.errors.impossibleDate',
  'account.errors.badName',
  'account.errors.badEmail',
  'account.errors.weakPassword',
  'account.errors.noPassword',
  'account.errors.wrongPassword',
  'account.errors.emailInUse',
  'account.errors.signInAgain',
  'account.errors.otherAccount',
] as const;
