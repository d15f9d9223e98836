import type { Usage } from '@calorie-balance/contracts/account';
import type { ErrorCode } from '@calorie-balance/contracts/errors';

/** A failure with its own error code. `message` is sent and logged, so it must not quote user input. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly usage?: Usage;

  constructor(code: ErrorCode, message: string, options: { cause?: unknown; usage?: Usage } = {}) {
    super(message, options);
    this.code = code;
    this.usage = options.usage;
  }
}
