import { z } from 'zod';
import { endpoint } from './endpoint';

export const MAX_KEYS_ASKED = 1000;

export const findAppliedWrites = endpoint({
  method: 'post',
  path: '/writes/applied',
  summary: 'Which of these idempotency keys belong to writes that were applied. Changes nothing',
  access: 'seeWork',
  body: z.object({ keys: z.array(z.uuid()).max(MAX_KEYS_ASKED) }),
  response: z.object({ keys: z.array(z.string()) }),
});
