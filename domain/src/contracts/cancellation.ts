import { endpoint } from './endpoint';
import { idParams } from './fields';
import { orderSchema } from './orders';
import { reasonBody } from './payments';

export const cancelOrder = endpoint({
  method: 'post',
  path: '/orders/{id}/cancel',
  summary: "Cancel a no-show's order, once its desk payments are reversed",
  access: 'correctAccounts',
  params: idParams,
  body: reasonBody,
  response: orderSchema,
});
