import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createSecureServer } from 'node:http2';
import { buffer } from 'node:stream/consumers';
import { jwtVerify } from 'jose';
import forge from 'node-forge';
import { onTestFinished } from 'vitest';
import { ApnsChannel } from '../../src/adapters/push/ApnsChannel';
import { FcmChannel } from '../../src/adapters/push/FcmChannel';

const MAX_PAYLOAD_BYTES = 4096;

const ellipticKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const rsaKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
export const apnsKeyPem = ellipticKeys.privateKey.export({ type: 'pkcs8', format: 'pem' });
export const rsaKeyPem = rsaKeys.privateKey.export({ type: 'pkcs8', format: 'pem' });

function createCertificate() {
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(rsaKeys.publicKey.export({ type: 'spki', format: 'pem' }));
  certificate.validity.notAfter = new Date(Date.now() + 3_600_000);
  certificate.setSubject([{ name: 'commonName', value: 'localhost' }]);
  certificate.setIssuer(certificate.subject.attributes);
  certificate.sign(forge.pki.privateKeyFromPem(rsaKeyPem), forge.md.sha256.create());
  return forge.pki.certificateToPem(certificate);
}

/** Listens on loopback for the current test. A request whose `handleRequest` throws has invalid credentials. */
async function startListening(server, handleRequest) {
  server.on('request', async (request, response) => {
    const { status, headers, body } = await handleRequest(request, await buffer(request)).catch((error) => ({
      status: 403,
      body: { reason: error.message },
    }));
    response.writeHead(status, headers).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}

/**
 * Starts a server that checks the provider token and the payload size as APNs does. Set `response` to make it fail.
 * With `isFirstSessionSilent`, it answers no request on the first connection.
 */
export async function startApnsServer({ isFirstSessionSilent = false, ...providerOptions } = {}) {
  const certificate = createCertificate();
  const apns = { requests: [], sessions: [], response: { status: 200 } };

  const port = await startListening(
    createSecureServer({ key: rsaKeyPem, cert: certificate }).on('session', (session) => apns.sessions.push(session)),
    async (request, body) => {
      if (isFirstSessionSilent && request.stream.session === apns.sessions[0]) return new Promise(() => undefined);
      const providerToken = request.headers.authorization.replace('bearer ', '');
      const { protectedHeader } = await jwtVerify(providerToken, ellipticKeys.publicKey, {
        issuer: 'TEAM',
        algorithms: ['ES256'],
      });
      if (protectedHeader.kid !== 'KEY') throw new Error('InvalidProviderToken');
      if (body.length > MAX_PAYLOAD_BYTES) return { status: 413, body: { reason: 'PayloadTooLarge' } };
      apns.requests.push({ headers: request.headers, body: JSON.parse(body) });
      return apns.response;
    },
  );

  const token = { key: apnsKeyPem, keyId: 'KEY', teamId: 'TEAM' };
  const channel = new ApnsChannel(
    { ...providerOptions, token, address: 'localhost', port, ca: [certificate] },
    'app.example',
  );
  onTestFinished(() => channel.close());
  return Object.assign(apns, { channel });
}

/** Starts a server with Google's OAuth route and FCM's send route. Set `response` to make the send route fail. */
export async function startFcmServer() {
  const fcm = { messages: [], tokenCount: 0, response: { status: 200, body: { name: 'projects/example/messages/1' } } };

  async function issueToken(parameters: URLSearchParams) {
    const options = { issuer: 'push@example.com', audience: `${url}/token`, algorithms: ['RS256'] };
    const { payload } = await jwtVerify(parameters.get('assertion'), rsaKeys.publicKey, options);
    if (parameters.get('grant_type') !== 'urn:ietf:params:oauth:grant-type:jwt-bearer')
      throw new Error('invalid_grant');
    if (payload.scope !== 'https://www.googleapis.com/auth/firebase.messaging') throw new Error('invalid_scope');
    return { status: 200, body: { access_token: `token-${++fcm.tokenCount}`, expires_in: 3599 } };
  }

  const port = await startListening(createServer(), async (request, body) => {
    if (request.url === '/token') return issueToken(new URLSearchParams(String(body)));
    if (request.url !== '/v1/projects/example/messages:send') return { status: 404 };
    if (request.headers.authorization !== `Bearer token-${fcm.tokenCount}`) return { status: 401 };
    if (body.length > MAX_PAYLOAD_BYTES) return createFcmError(400, 'INVALID_ARGUMENT');
    fcm.messages.push(JSON.parse(body).message);
    return fcm.response;
  });

  const url = `http://127.0.0.1:${port}`;
  const serviceAccount = {
    project_id: 'example',
    client_email: 'push@example.com',
    private_key: rsaKeys.privateKey,
    token_uri: `${url}/token`,
  };
  return Object.assign(fcm, { channel: new FcmChannel(serviceAccount, url) });
}

export function createFcmError(status: number, errorCode: string, headers = {}) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, headers, body: { error: { code: status, details } } };
}
