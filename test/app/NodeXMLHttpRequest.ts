import { request as createRequest } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { runWithRequestLock } from '@test/support/requestLock';
import { device } from './device';

const READY_STATE = { opened: 1, headersReceived: 2, loading: 3, done: 4 };

const openRequests = new Set();

/** Ends every open request with a network error. */
export function dropOpenRequests() {
  openRequests.forEach((request) => request.destroy(new Error('The network is disconnected')));
}

/** The emulator keeps a listener until the POST that removes it arrives, and slows with each one. */
export async function waitForPendingPosts() {
  do await setTimeout(20);
  while ([...openRequests].some(({ method }) => method === 'POST'));
}

/** What Firestore's WebChannel transport uses of XMLHttpRequest, over node:http. */
export class NodeXMLHttpRequest {
  readyState = 0;
  status = 0;
  responseText = '';
  responseHeaders = {};
  isAborted = false;

  open(method, url) {
    // The emulator fails on pooled connections.
    this.request = createRequest(url, { method, agent: false });
    this.readyState = READY_STATE.opened;
  }

  setRequestHeader(name, value) {
    this.request.setHeader(name, value);
  }

  getResponseHeader(name) {
    return this.responseHeaders[name.toLowerCase()] ?? null;
  }

  getAllResponseHeaders() {
    return Object.entries(this.responseHeaders)
      .map((header) => header.join(': '))
      .join('\r\n');
  }

  abort() {
    this.isAborted = true;
    this.request.destroy();
  }

  send(body) {
    const { request } = this;
    openRequests.add(request);
    request.on('error', () => (this.status = 0));
    request.on('response', (response) => {
      this.status = response.statusCode;
      this.responseHeaders = response.headers;
      this.changeReadyState(READY_STATE.headersReceived);
      response.setEncoding('utf8').on('data', (text) => {
        this.responseText += text;
        this.changeReadyState(READY_STATE.loading);
      });
    });
    request.on('close', () => {
      openRequests.delete(request);
      this.changeReadyState(READY_STATE.done);
    });

    const closing = new Promise((resolve) => request.on('close', resolve));
    function sendBody() {
      request.end(body || undefined);
      return closing;
    }
    if (!device.isConnected) request.destroy(new Error('The network is disconnected'));
    else if (body?.includes('addTarget')) runWithRequestLock('listen', sendBody);
    else sendBody();
  }

  changeReadyState(readyState) {
    this.readyState = readyState;
    if (!this.isAborted) this.onreadystatechange?.();
  }
}
