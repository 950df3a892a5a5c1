const { fork } = require('node:child_process');

/** Starts the real server in a child process, where React Native's globals don't reach it. */
module.exports = async function startServerProcess() {
  const serverProcess = fork(require.resolve('../../../server/test/support/runAppTestServer.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  const { serverUrl, controlUrl } = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (code) => reject(new Error(`test server exited with code ${code}`)));
  });
  process.env.TEST_SERVER_URL = serverUrl;
  process.env.TEST_CONTROL_URL = controlUrl;
  globalThis.serverProcess = serverProcess;
};
