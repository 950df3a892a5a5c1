import { openWebSocket } from '../src/adapters/openWebSocket';
import type { DatabaseDriver } from '../src/ports/DatabaseDriver';
import type { Dialogs } from '../src/ports/Dialogs';
import type { LinkOpener } from '../src/ports/LinkOpener';
import type { Network } from '../src/ports/Network';
import type { SecureStore } from '../src/ports/SecureStore';
import { BrowserDatabaseAdapter } from './BrowserDatabaseAdapter';

const TOAST_DURATION_MS = 2500;
const TOAST_STYLE =
  'position:fixed;top:12px;left:50%;translate:-50%;z-index:99999;padding:12px 20px;border-radius:24px;' +
  'width:max-content;max-width:80vw;background:#353B44;color:#fff;font:600 15px Roboto,system-ui;pointer-events:none';

export const browserDatabaseDriver: DatabaseDriver = {
  createAdapter: (options) =>
    new BrowserDatabaseAdapter({ ...options, useWebWorker: false, useIncrementalIndexedDB: true }),
};

export const browserDialogs: Dialogs = {
  requestConfirmation: ({ title, message = '' }) => Promise.resolve(window.confirm(`${title}\n${message}`)),
  showToast(title) {
    const toast = Object.assign(document.createElement('div'), { textContent: title, role: 'status' });
    toast.style.cssText = TOAST_STYLE;
    document.body.append(toast);
    setTimeout(() => toast.remove(), TOAST_DURATION_MS);
  },
};

export const browserLinkOpener: LinkOpener = {
  openUrl: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')),
  openSystemSettings: () => Promise.resolve(browserDialogs.showToast('A phone opens its settings here')),
};

export const browserNetwork: Network = {
  sendRequest: (url, options) => fetch(url, options),
  openSocket: openWebSocket,
  subscribeToConnectivity(listener) {
    const controller = new AbortController();
    window.addEventListener('online', listener, { signal: controller.signal });
    window.addEventListener('offline', listener, { signal: controller.signal });
    return () => controller.abort();
  },
};

export const browserSecureStore: SecureStore = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
};
