import { noop } from 'es-toolkit';
import { Agent, fetch } from 'undici';

/** The address that the bundles are built for. */
const BACKEND = 'https://notices.example';

/** After NetworkingModule.kt, RCTNetworking.mm, FileReaderModule.kt and netinfo's ConnectivityReceiver. */
export class Network {
  isConnected = true;
  /** A status with which a proxy answers the `failing` paths. */
  failure?: number;
  failing = /./;
  private requests = new Set();
  private blobs = [];
  private dispatcher = new Agent();

  constructor(private readonly phone) {}

  get heldRequests() {
    return [...this.requests].filter(({ body }) => /"wait":[1-9]/.test(body));
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    this.dropRequests();
    this.phone.app?.emit('netInfo.networkStatusDidChange', this.state());
  }

  dropRequests() {
    this.requests.forEach(request => request.socket.abort());
    this.dispatcher.destroy();
    this.dispatcher = new Agent();
  }

  /** As when a carrier forgets the connection of a sleeping phone: no answer, error or timeout follows. */
  loseHeldRequests() {
    this.heldRequests.forEach(request => this.silence(request));
  }

  modulesFor(app) {
    let serial = 0;
    const send = {
      android: (
        method,
        url,
        id,
        headers,
        data,
        responseType,
        incrementalUpdates,
      ) =>
        void this.send(app, id, {
          method,
          url,
          headers,
          data,
          responseType,
          incrementalUpdates,
        }),
      ios: (query, answer) =>
        app.later(() => {
          answer(++serial);
          this.send(app, serial, query);
        }),
    };
    return {
      Networking: {
        sendRequest: send[this.phone.os],
        abortRequest: id =>
          this.requests.forEach(
            request => request.id === id && this.silence(request),
          ),
      },
      BlobModule: { getConstants: () => ({}), addNetworkingHandler: noop },
      FileReaderModule: {
        readAsDataURL: async ({ blobId, type }) =>
          `data:${type || 'application/octet-stream'};base64,${this.blobs[blobId].toString('base64')}`,
      },
      RNCNetInfo: {
        configure: noop,
        getCurrentState: async () => this.state(),
      },
    };
  }

  private state() {
    const { isConnected } = this;
    return { type: isConnected ? 'cellular' : 'none', isConnected };
  }

  private silence(request) {
    this.requests.delete(request);
    request.socket.abort();
  }

  private async send(
    app,
    id,
    { method, url, headers, data, responseType, incrementalUpdates },
  ) {
    const request = { id, body: data.string, socket: new AbortController() };
    this.requests.add(request);
    const emit = (name, ...values) =>
      this.requests.has(request) && app.emit(name, [id, ...values]);
    try {
      const answer = await this.fetch(url, {
        method,
        headers,
        body: request.body,
        signal: request.socket.signal,
      });
      emit(
        'didReceiveNetworkResponse',
        answer.status,
        Object.fromEntries(answer.headers),
        url,
      );
      if (incrementalUpdates && responseType === 'text') {
        for await (const text of answer.body.pipeThrough(
          new TextDecoderStream(),
        )) {
          // Android reports the progress as it was before the first read.
          emit('didReceiveNetworkIncrementalData', text, 0, -1);
        }
      } else {
        const bytes = Buffer.from(await answer.arrayBuffer());
        emit('didReceiveNetworkData', this.bodyAs(responseType, bytes));
      }
      emit('didCompleteNetworkResponse', null);
    } catch (error) {
      emit('didCompleteNetworkResponse', error.message);
    }
    this.requests.delete(request);
  }

  private bodyAs(responseType, bytes) {
    return responseType === 'blob'
      ? {
          blobId: String(this.blobs.push(bytes) - 1),
          offset: 0,
          size: bytes.length,
        }
      : bytes.toString();
  }

  private async fetch(url, options) {
    const isOurs = url.startsWith(`${BACKEND}/`);
    if (!isOurs) {
      this.phone.complaints.push(`The app called ${url}.`);
    }
    if (!isOurs || !this.isConnected) {
      throw new Error('Unable to resolve host');
    }
    const path = url.slice(BACKEND.length);
    return this.failure && this.failing.test(path)
      ? new Response('Bad Gateway', { status: this.failure })
      : fetch(this.phone.server.url + path, {
          ...options,
          dispatcher: this.dispatcher,
        });
  }
}
