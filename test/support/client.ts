/**
 * A plain HTTP client. Every call answers `{ status, body, headers }`; `ok.get`, `ok.post` and so on
 * answer with the body alone and throw unless the call succeeded.
 */
export function createClient(url, token = null, renewToken = null) {
  async function send(method, path, body, headers = {}) {
    const raw = body instanceof FormData || typeof body === 'string';
    const attempt = () =>
      fetch(new URL(path, url), {
        method: method.toUpperCase(),
        body: raw ? body : JSON.stringify(body),
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(!(body instanceof FormData) && { 'Content-Type': 'application/json' }),
          ...headers,
        },
      });
    let response = await attempt();
    if (response.status === 401 && renewToken) {
      token = await renewToken();
      response = await attempt();
    }
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  async function sendOk(method, path, ...rest) {
    const { status, body } = await send(method, path, ...rest);
    if (status >= 300) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
    return body;
  }

  const verbs = (call) =>
    Object.fromEntries(
      ['get', 'post', 'put', 'patch'].map((verb) => [verb, call.bind(null, verb)]),
    );

  return {
    ...verbs(send),
    ok: verbs(sendOk),
    token: () => token,
    /** The same caller, talking to another server. */
    at: (otherUrl) => createClient(otherUrl, token, renewToken),
  };
}

/** Headers for a write that can be replayed. */
export function keyed(key = crypto.randomUUID()) {
  return { 'Idempotency-Key': key };
}

export function multipart(bytes, name, fields = {}) {
  const form = new FormData();
  form.set('file', new Blob([bytes]), name);
  for (const [field, value] of Object.entries(fields)) form.set(field, value);
  return form;
}
