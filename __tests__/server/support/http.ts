import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';

export interface Outgoing {
  method?: string;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

/** Unlike fetch, this sends exactly the path and headers that it is given. */
export async function send(
  address: string,
  path: string,
  { method = 'GET', headers, body }: Outgoing = {},
) {
  const length = body && { 'content-length': Buffer.byteLength(body) };
  const outgoing = request(address, {
    path,
    method,
    headers: { ...length, ...headers },
    agent: false,
  });
  outgoing.end(body);
  const [answer] = (await once(outgoing, 'response')) as [IncomingMessage];
  // A server that refuses early hangs up on the rest of the body.
  outgoing.on('error', () => {});
  const text = await readText(answer);
  return { status: answer.statusCode!, headers: answer.headers, text };
}

/** A bare connection, for requests that are broken or arrive in pieces. */
export async function openConnection(address: string) {
  const { hostname, port } = new URL(address);
  const socket = connect(Number(port), hostname);
  await once(socket, 'connect');
  let received = '';
  socket.on('data', bytes => (received += bytes));
  socket.on('error', () => {});
  return {
    socket,
    received: () => received,
    closed: new Promise(resolve => socket.on('close', resolve)),
  };
}
