// A small HTTP client for tests. It never throws on a status, so tests can assert on refusals.
/** Whatever the server sent, for a test to make assertions about. */
export type Json = ReturnType<typeof JSON.parse>;

export interface Reply {
  status: number;
  headers: Headers;
  body: Json;
}

export function clientFor(url: string, token?: string, extraHeaders: Record<string, string> = {}) {
  async function send(method: string, path: string, body?: unknown): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const { status, headers } = response;
    const gotJson = headers.get('content-type')?.includes('json');
    return { status, headers, body: await (gotJson ? response.json() : response.text()) };
  }
  return {
    url,
    token,
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body: unknown = {}) => send('POST', path, body),
    put: (path: string, body: unknown) => send('PUT', path, body),
    patch: (path: string, body: unknown) => send('PATCH', path, body),
    delete: (path: string, body?: unknown) => send('DELETE', path, body),
  };
}

export type Client = ReturnType<typeof clientFor>;

export function bodyOf(reply: Reply) {
  if (reply.status >= 300) throw new Error(`Got ${reply.status}: ${JSON.stringify(reply.body)}`);
  return reply.body;
}

let signUps = 0;

/** Signs up through the API, with a phone and email that no other call gets. */
export async function signUp(url: string, name: string, fields: Record<string, string> = {}) {
  const serial = signUps++;
  const form = {
    name,
    phone: `+1415${2_010_000 + serial}`,
    email: `golfer${serial}@example.com`,
    homeClub: 'Old Mill',
    password: 'three putt bogey',
    ...fields,
  };
  const { token, user } = bodyOf(await clientFor(url).post('/auth/signup', form));
  return { ...form, ...clientFor(url, token), token: token as string, id: user.id as string };
}

export type Golfer = Awaited<ReturnType<typeof signUp>>;
