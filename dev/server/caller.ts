import { pathTo, type Answer, type Endpoint, type Sent } from '@vialdesk/domain/contracts/endpoint';

export type Caller = <E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  file?: Blob,
) => Promise<Answer<E>>;

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** Calls the API's routes as an outside program would, and throws when one is refused. */
export function createCaller(apiUrl: string, token = '', renew?: () => Promise<string>): Caller {
  return async (endpoint, input, file) => {
    const { params, query, body } = input as Parts;
    const path = pathTo(endpoint, params);
    const form = new FormData();
    if (file) form.set('file', file);

    const send = (): Promise<Response> =>
      fetch(`${apiUrl}${path}?${new URLSearchParams(query)}`, {
        method: endpoint.method.toUpperCase(),
        headers: { Authorization: `Bearer ${token}` },
        body: file ? form : JSON.stringify(body),
      });
    let response = await send();
    if (response.status === 401 && renew) {
      token = await renew();
      response = await send();
    }
    const answer = await response.text();
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${answer}`);
    return answer ? JSON.parse(answer) : undefined;
  };
}
