import type {ServerFrame} from '@staffroom/protocol';
import type {Duplex} from 'node:stream';
import {Sender, WebSocket} from 'ws';

// Past this a reader is dropped. It reconnects and catches up, so the backlog need not be kept.
const LARGEST_BACKLOG_BYTES = 1024 * 1024;

/** The bytes that go on the wire, made once however many sockets they go to. */
export const serialise = (frame: ServerFrame) =>
  Buffer.concat(
    Sender.frame(Buffer.from(JSON.stringify(frame)), {fin: true, opcode: 1}),
  );

// A socket's frames from one commit leave in one system call.
const corked: Duplex[] = [];
function uncorkAll() {
  for (const stream of corked.splice(0)) stream.uncork();
}

/** One device's socket. */
export class Client {
  /** Until it is, nothing is sent, so that `ready` is the first frame. */
  isReady = false;
  framesSent = 0;
  heardSinceLastCheck = true;

  constructor(
    readonly userId: string,
    readonly sessionId: string,
    readonly socket: WebSocket,
    private readonly stream: Duplex,
  ) {}

  send(frame: ServerFrame) {
    this.sendSerialised(serialise(frame));
  }

  sendSerialised(frame: Buffer) {
    if (!this.isReady || this.socket.readyState !== WebSocket.OPEN) return;
    if (!this.stream.writableCorked) {
      if (this.stream.writableLength > LARGEST_BACKLOG_BYTES)
        return this.socket.terminate();
      this.stream.cork();
      if (corked.push(this.stream) === 1) process.nextTick(uncorkAll);
    }
    this.framesSent += 1;
    this.stream.write(frame);
  }
}
