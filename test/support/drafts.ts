import { glucose } from './catalogue';

const subject = 'Meera Iyer';

/** Queued writes as the app's forms make them. */
export const drafts = {
  accept: ({ id }) => ({ kind: 'accept', subject, input: { params: { id } } }),
  step: ({ id }, step, more = {}) => ({
    kind: 'step',
    subject,
    input: { params: { id }, body: { step, attempt: 1, ...more } },
  }),
  glucose: ({ id }, value) => {
    const { key: paramKey, critHigh } = glucose.params[0];
    return {
      kind: 'results',
      subject,
      input: { params: { id }, body: { attempt: 1, results: [{ paramKey, value }] } },
      panics: Number(value) > Number(critHigh) ? [{ paramKey, label: `Glucose ${value}` }] : [],
    };
  },
  cash: ({ id }, amount) => ({
    kind: 'collection',
    subject,
    input: { body: { orders: [{ orderId: id, amount }], tenders: [{ method: 'cash', amount }] } },
  }),
};
