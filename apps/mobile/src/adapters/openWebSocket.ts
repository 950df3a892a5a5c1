import type { Socket, SocketHandlers } from '../ports/Network';

export function openWebSocket(url: string, { onOpen, onFrame, onClose }: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = (event) => onFrame(String(event.data));
  socket.onclose = (event) => onClose(event.code);
  return socket;
}
