// React Native's WebSocket takes headers as a third argument, which the DOM's types leave out.
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export const authorizedSocket = (url: string, token: string): WebSocket =>
  new (WebSocket as NativeWebSocket)(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
