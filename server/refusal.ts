import { refusals, type ErrorBody, type ErrorCode } from '../contract/errors';

const BUSY_RETRY_SECONDS = 2;

interface Details {
  message?: string;
  retryAfterSeconds?: number;
}

/** A "no" from the contract, thrown by the rules and worded by the HTTP layer. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, details: Details = {}) {
    super(details.message ?? refusals[code].message);
    this.code = code;
    this.status = refusals[code].status;
    this.retryAfterSeconds =
      code === 'unavailable' ? BUSY_RETRY_SECONDS : details.retryAfterSeconds;
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message };
  }
}
