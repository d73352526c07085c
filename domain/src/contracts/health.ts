import { z } from 'zod';
import { endpoint } from './endpoint';

export const checkHealth = endpoint({
  method: 'get',
  path: '/health',
  summary: 'Answers 200 while the server can reach its database',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});
