import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { URL } from 'node:url';
import {
  createBackup,
  createServerState,
  releaseTerminal,
  saveRecord,
} from './serverState.mjs';
import {
  createErrorResponse,
  routeRequest,
  UNAUTHORIZED_RESPONSE,
} from './terminalRoutes.mjs';

const PROXY_PAGE_RESPONSE = {
  status: 200,
  html: '<!doctype html><title>Guest Wi-Fi</title><h1>Accept the terms</h1>',
};

async function readRequest(incomingMessage) {
  const { method, url, headers } = incomingMessage;
  const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
  const bodyText = await readText(incomingMessage);
  return {
    method,
    path: pathname,
    searchParams,
    token: headers.authorization?.replace(/^Bearer /, ''),
    body: bodyText ? JSON.parse(bodyText) : {},
  };
}

function createRefusalResponse(refusal) {
  if (refusal === 'html') {
    return PROXY_PAGE_RESPONSE;
  }
  if (refusal === 401) {
    return UNAUTHORIZED_RESPONSE;
  }
  const code = refusal === 429 ? 'tooManyAttempts' : 'internalError';
  return createErrorResponse(refusal, code, `Refused with status ${refusal}`);
}

// Resolves to null when the connection is to be closed with no response.
async function createResponse(state, request, switches) {
  if (switches.delayMs) {
    await waitForTimeout(switches.delayMs, undefined, { ref: false });
  }
  await switches.delayUntil;
  if (switches.isOffline) {
    return null;
  }
  if (switches.refusal) {
    return createRefusalResponse(switches.refusal);
  }
  const response = routeRequest(state, request);
  return switches.isResponseDropped ? null : response;
}

function writeResponse(serverResponse, { status, body, html }) {
  serverResponse.writeHead(status, {
    'Content-Type': html ? 'text/html' : 'application/json',
    // A reused socket can be closed just as a client writes to it.
    Connection: 'close',
  });
  serverResponse.end(html ?? JSON.stringify(body));
}

/**
 * Serves the terminal routes of one organization on a free loopback port.
 *
 * Switches are `{ delayMs, delayUntil, isOffline, refusal, isResponseDropped }`.
 * `delayUntil` is a promise, and `refusal` is an HTTP status or `'html'`.
 * setSwitches applies to every request, queueSwitches to one request each.
 */
export async function startInMemoryServer() {
  const state = createServerState();
  const requests = [];
  let defaultSwitches = {};
  let queuedSwitches = [];

  const httpServer = createServer(async (incomingMessage, serverResponse) => {
    const switches = queuedSwitches.shift() ?? defaultSwitches;
    // Reading fails when the client aborts the request.
    const request = await readRequest(incomingMessage).catch(() => null);
    if (request) {
      requests.push(request);
    }
    const response =
      request && (await createResponse(state, request, switches));
    if (response) {
      writeResponse(serverResponse, response);
    } else {
      serverResponse.destroy();
    }
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    serverUrl: `http://127.0.0.1:${httpServer.address().port}`,
    organization: state.organization,
    requests,
    saveRecord: (collection, fields) => saveRecord(state, collection, fields),
    deleteRecord: (collection, id) => state.collections[collection].delete(id),
    releaseTerminal: terminalId => releaseTerminal(state, terminalId),
    createBackup: () => createBackup(state),
    revokeTokens: () => state.sessionsByToken.clear(),
    listInspections: () => [...state.inspectionsById.values()],
    setSwitches(switches) {
      defaultSwitches = switches;
      queuedSwitches = [];
    },
    queueSwitches(...switchesPerRequest) {
      queuedSwitches.push(...switchesPerRequest);
    },
    async stopServer() {
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
