// Where to go after signing in. The path comes from a link, so it is followed only within the app.

const IN_APP_PATH = /^\/(?!\/)[\w\-/.~%?&=+]*$/;
const SIGN_IN_PATH = /^\/sign-(in|up)\b/;

export const nextPath = (next: unknown): string =>
  typeof next === 'string' && IN_APP_PATH.test(next) && !SIGN_IN_PATH.test(next) ? next : '/';
