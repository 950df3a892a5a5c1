// The server that the app's tests talk to. Its tasks run by themselves, and it stops with its parent process.
import { startTestServer } from './startTestServer';

const { server, serverUrl, controlUrl, stopServer } = await startTestServer();
await server.startTaskRunner();
process.once('disconnect', stopServer);
process.send({ serverUrl, controlUrl });
