import { z } from 'zod';

import { timeSchema } from './fields';

const STATUS_BY_CODE = {
  invalid_input: 400,
  photo_too_small: 400,
  not_signed_in: 401,
  wrong_code: 401,
  pro_required: 402,
  forbidden: 403,
  suspended: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  too_many_requests: 429,
  lookup_limit: 429,
  survey_limit: 429,
  upload_limit: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

const ERROR_CODES = Object.keys(STATUS_BY_CODE) as ErrorCode[];

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(ERROR_CODES),
    message: z.string(),
    retryAt: timeSchema.optional(),
  }),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal by the API. The server throws it, and the app's client throws it again. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAt: Date | undefined;

  constructor(code: ErrorCode, message: string, retryAt?: Date) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.retryAt = retryAt;
  }

  get status(): number {
    return STATUS_BY_CODE[this.code];
  }
}

/** Checks input against its schema, and refuses it with the first thing that is wrong. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, {
    // Applies only where the schema has no wording of its own.
    error: (issue) => `${issue.path?.join('.') || 'The request'} is missing or not valid.`,
  });
  if (!result.success) {
    throw new ApiError('invalid_input', result.error.issues[0]?.message ?? result.error.message);
  }
  return result.data;
}
