import type { Problem } from '@ows/core/contract/api/endpoint';
import { t } from 'i18next';
import { toast } from '@/components/ui/toast';

/** Only `refused` is final: the server understood the call and said no. */
export type FailureKind = 'offline' | 'timeout' | 'server' | 'busy' | 'signedOut' | 'noServer' | 'refused';

interface Details extends Partial<Problem> {
  status?: number;
  retryAfterMs?: number;
}

/** What every call rejects with. `message` is a sentence for the athlete. */
export class ApiError extends Error {
  readonly status?: number;
  readonly code?: string;
  readonly field?: string;
  readonly retryAfterMs: number;

  constructor(
    readonly kind: FailureKind,
    { message, status, code, field, retryAfterMs }: Details = {},
  ) {
    super(message ?? t(`account:failure.${kind}`));
    this.status = status;
    this.code = code;
    this.field = field;
    this.retryAfterMs = retryAfterMs || 0;
  }

  get retry(): boolean {
    return this.kind !== 'refused';
  }
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : t('saveFailed');
}

/** Tells the athlete why something that they asked for failed. */
export function reportFailure(error: unknown): void {
  toast(messageOf(error), 'fault');
}
