import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

const refusals: Record<string, [status: number, code: string, message: string]> = {
  HPE_HEADER_OVERFLOW: [431, 'too-large', 'The address or the headers are too long'],
  ERR_HTTP_REQUEST_TIMEOUT: [408, 'timeout', 'The request took too long to arrive'],
};

/** For what Node's own parser refuses, before there is a request to reply to. */
export function answerBrokenRequest(error: { code: string }, socket: Socket): void {
  if (socket.writable) {
    const [status, code, message] = refusals[error.code] ?? [
      400,
      'invalid-request',
      'That is not HTTP',
    ];
    const body = JSON.stringify({ code, message });
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroySoon();
}
