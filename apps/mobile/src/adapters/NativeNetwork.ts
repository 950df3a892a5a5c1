import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from '../ports/Network';
import { openWebSocket } from './openWebSocket';

export class NativeNetwork implements Network {
  readonly openSocket = openWebSocket;

  constructor() {
    // On iOS NetInfo would otherwise poll a Google address. Our own requests show whether the server is reachable.
    configure({ reachabilityShouldRun: () => false });
  }

  async sendRequest(url: string, options: RequestInit): Promise<Response> {
    const response = await fetch(url, options);
    // On Android, Expo's fetch never settles `text()` when the abort falls between the body's arrival and that call.
    if (options.signal?.aborted) throw new Error('request was aborted');
    return response;
  }

  subscribeToConnectivity(listener: () => void): () => void {
    // NetInfo also reports the current state on subscription, and every change of signal strength.
    let previousConnection: string | undefined;
    return addEventListener(({ type, isConnected }) => {
      const connection: string = isConnected ? type : 'none';
      if (previousConnection !== undefined && connection !== previousConnection) listener();
      previousConnection = connection;
    });
  }
}
