import { once } from 'node:events';
import { Agent, createServer, request as createRequest } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';

function buildJsonResponse(status, code) {
  const body = JSON.stringify({ code, message: 'Injected fault' });
  return { status, contentType: 'application/json', body };
}

const REPLACEMENT_RESPONSES = {
  unauthorized: buildJsonResponse(401, 'unauthorized'),
  serverError: buildJsonResponse(503, 'internalError'),
  htmlPage: { status: 200, contentType: 'text/html', body: '<h1>Wi-Fi</h1>' },
};

export const NO_FAULT = { request: 'delivered', response: 'original' };

/**
 * Starts a loopback proxy to `targetUrl`. A fault applies to one request:
 * - `request`: 'delivered', 'dropped', or 'delayed' until deliverDelayedRequests
 * - `response`: 'original', 'dropped', or a key of REPLACEMENT_RESPONSES
 */
export async function startFaultProxy(targetUrl) {
  const agent = new Agent({ keepAlive: true, timeout: 1000 });
  const delayedRequests = [];
  const interceptions = [];

  async function forwardRequest({ url, method, headers, body }) {
    const request = createRequest(targetUrl + url, { agent, method, headers });
    const [response] = await once(request.end(body), 'response');
    return {
      status: response.statusCode,
      contentType: response.headers['content-type'],
      body: await readBuffer(response),
    };
  }

  // Resolves to the response for the phone, or to undefined for none.
  async function applyFault(request, { requestFault, waitForResponseFault }) {
    if (requestFault === 'delayed') {
      delayedRequests.push(request);
    }
    const originalResponse =
      requestFault === 'delivered' && (await forwardRequest(request));
    const responseFault = await waitForResponseFault();
    return responseFault === 'original'
      ? originalResponse
      : REPLACEMENT_RESPONSES[responseFault];
  }

  const httpServer = createServer(async (incomingMessage, serverResponse) => {
    const interception = interceptions.shift();
    const { url, method, headers } = incomingMessage;
    const body = await readBuffer(incomingMessage);
    const request = { url, method, headers, body };
    const response = await (interception
      ? applyFault(request, interception)
      : forwardRequest(request));
    if (!response) {
      serverResponse.destroy();
      return;
    }
    serverResponse.writeHead(response.status, {
      'Content-Type': response.contentType,
      Connection: 'close',
    });
    serverResponse.end(response.body);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  return {
    proxyUrl: `http://127.0.0.1:${httpServer.address().port}`,
    /**
     * Applies `requestFault` to the next request and holds its response. Resolves,
     * once the server has handled the request, to `sendResponse(responseFault)`.
     */
    interceptNextRequest(requestFault) {
      return new Promise(resolve => {
        const waitForResponseFault = () => new Promise(resolve);
        interceptions.push({ requestFault, waitForResponseFault });
      });
    },
    async deliverDelayedRequests() {
      // Newest first, so that an older revision arrives after a newer one.
      while (delayedRequests.length > 0) {
        await forwardRequest(delayedRequests.pop());
      }
    },
    async stopProxy() {
      agent.destroy();
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
