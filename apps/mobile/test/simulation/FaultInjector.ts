import { setTimeout } from 'node:timers/promises';
import type { FakeNetwork } from '../support/FakeNetwork';
import type { Random } from './Random';

const FAULT_PERCENTAGE = 25;
const MAX_DELAY_MS = 300;

type SendRequest = () => Promise<Response>;

function failRequest(): never {
  throw new TypeError('Network request failed');
}

function createErrorResponse(status: number, code: string) {
  return Response.json({ error: { code, message: code } }, { status });
}

/** Makes one phone's requests fail at random. */
export class FaultInjector {
  faultCount = 0;
  /** The requests that the real server has answered with 404 at least once, as `METHOD /path`. */
  readonly refusedRequestLines = new Set<string>();
  private isEnabled = false;
  private readonly lateRequests: SendRequest[] = [];
  private readonly pendingResponses = new Set<Promise<Response>>();
  private readonly expiredAuthorizations = new Set<string>();

  private readonly faults: Record<string, (sendRequest: SendRequest) => Promise<Response>> = {
    dropRequest: async () => failRequest(),
    dropResponse: (sendRequest) => sendRequest().then(failRequest),
    delayRequest: (sendRequest) => setTimeout(this.random.drawInteger(MAX_DELAY_MS)).then(sendRequest),
    delayResponse: async (sendRequest) => setTimeout(this.random.drawInteger(MAX_DELAY_MS), await sendRequest()),
    duplicateRequest: async (sendRequest) => (await Promise.all([sendRequest(), sendRequest()]))[0],
    duplicateRequestLate: (sendRequest) => {
      this.lateRequests.push(sendRequest);
      return sendRequest();
    },
    deliverRequestLate: async (sendRequest) => {
      this.lateRequests.push(sendRequest);
      return failRequest();
    },
    answerWithError: async () => createErrorResponse(this.random.drawItem([429, 500, 503]), 'unavailable'),
    answerWithErrorAfterCommit: (sendRequest) => sendRequest().then(() => createErrorResponse(500, 'internal_error')),
    answerWithHtml: async () => new Response('<html>Log in</html>', { status: this.random.drawItem([200, 404, 502]) }),
  };

  constructor(
    network: FakeNetwork,
    private readonly random: Random,
    private readonly sendToServer: (url: string, options: RequestInit) => Promise<Response>,
  ) {
    network.interceptRequests(/./, (_forwardRequest, requestLine, { url, options }) => {
      // A timeout ends the phone's wait, and cannot recall a request that has left it.
      const { signal, ...forwardedOptions } = options;
      const abortion = new Promise<never>((_resolve, reject) => signal.addEventListener('abort', reject));
      const response = this.handleRequest(requestLine, url, forwardedOptions).finally(() =>
        this.pendingResponses.delete(response),
      );
      this.pendingResponses.add(response);
      return Promise.race([response, abortion]);
    });
  }

  expireAccessToken(accessToken: string) {
    this.expiredAuthorizations.add(`Bearer ${accessToken}`);
  }

  /** Newest first, so that an older write arrives after the one that replaced it. */
  async deliverLateRequests(maxCount = Infinity) {
    for (const sendRequest of this.lateRequests.splice(-maxCount).reverse()) await sendRequest();
  }

  async waitForResponses() {
    await Promise.allSettled(this.pendingResponses);
  }

  startFaults() {
    this.isEnabled = true;
  }

  stopFaults() {
    this.isEnabled = false;
    return this.waitForResponses();
  }

  private async handleRequest(requestLine: string, url: string, options: RequestInit) {
    if (this.expiredAuthorizations.has(options.headers.authorization)) return createErrorResponse(401, 'unauthorized');

    const sendRequest = async () => {
      const response = await this.sendToServer(url, options);
      if (response.status === 404) this.refusedRequestLines.add(requestLine);
      // An unread body would keep its connection open.
      await response.clone().arrayBuffer();
      return response;
    };
    if (!this.isEnabled || !this.random.drawBoolean(FAULT_PERCENTAGE)) return sendRequest();
    this.faultCount++;
    return this.random.drawItem(Object.values(this.faults))(sendRequest);
  }
}
