async function fetchOrThrow(url, { method, body, cookie }) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      ...(isJson && { 'content-type': 'application/json' }),
      ...(cookie && { cookie }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  if (!response.ok) {
    const error = new Error(
      `${method} ${url} returned ${response.status}: ${await response.text()}`,
    );
    throw Object.assign(error, { status: response.status });
  }
  return response;
}

/**
 * Logs in with `{ orgCode, loginId, password }` and returns a management API
 * client. `sendRequest` takes JSON or FormData, and rejects on an error status.
 */
export async function logInAdmin(serverUrl, credentials) {
  const sessionResponse = await fetchOrThrow(`${serverUrl}/api/sessions`, {
    method: 'POST',
    body: credentials,
  });
  const [cookie] = sessionResponse.headers.get('set-cookie').split(';');

  async function sendRequest(method, path, body) {
    const url = serverUrl + path;
    const response = await fetchOrThrow(url, { method, body, cookie });
    return response.status === 204 ? null : response.json();
  }
  return { cookie, sendRequest };
}

/** Registers `{ code, name, admin }` and returns that admin's client. */
export async function registerOrganization(serverUrl, organization) {
  await fetchOrThrow(`${serverUrl}/api/organizations`, {
    method: 'POST',
    body: organization,
  });
  const { loginId, password } = organization.admin;
  return logInAdmin(serverUrl, {
    orgCode: organization.code,
    loginId,
    password,
  });
}
