import { ADMIN_SESSION_SECONDS } from './adminSessions.repository.js';

export const SESSION_COOKIE_NAME = 'tallybay_session';

function getCookieOptions(request) {
  // Origin reveals HTTPS even when TRUSTED_PROXY_COUNT has not been set.
  const hasHttpsOrigin = request.get('Origin')?.startsWith('https:') ?? false;
  return {
    path: '/api',
    httpOnly: true,
    sameSite: 'strict',
    secure: request.secure || hasHttpsOrigin,
  };
}

/** Returns the session token, or '' if there is none. */
export function readSessionCookie(request) {
  const token = request.cookies[SESSION_COOKIE_NAME];
  // cookie-parser decodes a value that starts with `j:` as JSON.
  return typeof token === 'string' ? token : '';
}

export function setSessionCookie(response, token) {
  response.cookie(SESSION_COOKIE_NAME, token, {
    ...getCookieOptions(response.req),
    maxAge: ADMIN_SESSION_SECONDS * 1000,
  });
}

export function clearSessionCookie(response) {
  response.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(response.req));
}
