import { z } from 'zod';
import { endpoint } from './endpoint';
import {
  amountIn,
  amountOut,
  idIn,
  idParams,
  instantOut,
  noteIn,
  pageOf,
  pageQuery,
} from './fields';
import { byMethodSchema, MAX_MONEY_NOTE, tallySchema } from './payments';

export const drawerSchema = byMethodSchema
  .extend({
    staffId: z.string(),
    staffName: z.string(),
    receipts: z.number().int(),
    since: instantOut.nullable().describe('Null when nothing was taken since the last handover'),
  })
  .meta({ id: 'Drawer' });
export type Drawer = z.infer<typeof drawerSchema>;

export const handoverSchema = drawerSchema
  .extend({
    id: z.string(),
    countedCash: amountOut,
    note: z.string().nullable(),
    handedOverAt: instantOut,
    receivedCash: amountOut.nullable().describe('What the owner counted'),
    confirmedByName: z.string().nullable(),
    confirmedAt: instantOut.nullable(),
    confirmationNote: z.string().nullable(),
    difference: amountOut.describe('The latest count less `cash`: negative when short'),
    correctedLater: byMethodSchema.describe('Reversed or written off after the handover'),
  })
  .meta({ id: 'Handover' });
export type Handover = z.infer<typeof handoverSchema>;

/** What waits for the owner. */
export const moneyAttentionSchema = z.object({
  bouncedCheques: tallySchema,
  unapplied: tallySchema,
  handovers: tallySchema,
});
export type MoneyAttention = z.infer<typeof moneyAttentionSchema>;

export const getDrawer = endpoint({
  method: 'get',
  path: '/cash',
  summary: "The caller's collections by method since their last handover",
  access: 'collectDues',
  response: drawerSchema,
});

export const getCashHolders = endpoint({
  method: 'get',
  path: '/cash/holders',
  summary: 'Everyone who has collections to hand over, most cash first',
  access: 'correctAccounts',
  response: z.object({ items: z.array(drawerSchema) }),
});

export const listHandovers = endpoint({
  method: 'get',
  path: '/handovers',
  summary: "Handovers, those to confirm and then the newest first. Only an owner sees others'",
  access: 'collectDues',
  query: pageQuery.extend({ of: z.enum(['me', 'everyone']).default('everyone') }),
  response: pageOf(handoverSchema),
});

export const handOver = endpoint({
  method: 'post',
  path: '/handovers',
  summary: "Close a drawer with its counted cash. An owner's count needs no confirming",
  access: 'collectDues',
  body: z.object({
    countedCash: amountIn,
    expectedCash: amountIn.optional().describe('The total on screen, refused if it has changed'),
    note: noteIn(MAX_MONEY_NOTE).optional(),
    staffId: idIn.optional().describe("For an owner closing somebody else's drawer"),
  }),
  response: handoverSchema,
});

export const confirmHandover = endpoint({
  method: 'post',
  path: '/handovers/{id}/confirm',
  summary: 'Confirm that the cash was received',
  access: 'correctAccounts',
  params: idParams,
  body: z.object({
    receivedCash: amountIn.optional().describe('The counted cash when left out'),
    note: noteIn(MAX_MONEY_NOTE).optional(),
  }),
  response: handoverSchema,
});
