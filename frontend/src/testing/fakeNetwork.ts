export interface SeenRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: unknown;
  /** Reports that this share of the body has been sent. */
  progress: (share: number) => void;
}

interface Reply {
  status: number;
  body?: unknown;
  headers?: string;
}

type Answer = (request: SeenRequest) => Reply | 'unreachable' | Promise<Reply>;

export interface FakeNetwork {
  requests: SeenRequest[];
  answer: Answer;
}

/** Replaces XMLHttpRequest, so that the real axios and everything above it run. */
export function installFakeNetwork(): FakeNetwork {
  const network: FakeNetwork = { requests: [], answer: () => ({ status: 204 }) };

  class FakeRequest {
    status = 0;
    responseText = '';
    onloadend: (() => void) | null = null;
    onerror: (() => void) | null = null;
    upload = {
      removeEventListener: (): void => undefined,
      addEventListener: (type: string, listener: (event: object) => void): void => {
        if (type !== 'progress') return;
        this.seen.progress = (share) => listener({ loaded: share * 100, total: 100, lengthComputable: true });
      },
    };
    private seen: SeenRequest = { method: '', url: '', headers: {}, body: null, progress: () => undefined };
    private replyHeaders = '';

    open(method: string, url: string): void {
      Object.assign(this.seen, { method, url });
    }
    setRequestHeader(name: string, value: string): void {
      this.seen.headers[name.toLowerCase()] = value;
    }
    getAllResponseHeaders(): string {
      return this.replyHeaders;
    }
    addEventListener(): void {}
    removeEventListener(): void {}
    abort(): void {}
    async send(body: unknown): Promise<void> {
      this.seen.body = typeof body === 'string' ? JSON.parse(body) : body;
      network.requests.push(this.seen);
      const reply = await network.answer(this.seen);
      if (reply === 'unreachable') return this.onerror?.();
      this.status = reply.status;
      this.responseText = JSON.stringify(reply.body) ?? '';
      this.replyHeaders = reply.headers ?? '';
      this.onloadend?.();
    }
  }

  Object.assign(globalThis, { XMLHttpRequest: FakeRequest });
  return network;
}
