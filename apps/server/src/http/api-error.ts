import { MAX_REQUEST_BYTES, type ApiErrorBody } from '@tracker/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** An expected refusal. Its code and message are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

function convertToApiError(error: FastifyError): ApiError | null {
  if (error instanceof ApiError) return error;
  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || 'body';
    return new ApiError(400, 'invalid_input', `${field}: ${issue.message ?? 'invalid'}`, field);
  }
  if (error.statusCode === 413) {
    return new ApiError(
      413,
      'body_too_large',
      `body: exceeds the limit of ${MAX_REQUEST_BYTES} bytes`,
      'body',
    );
  }
  // Fastify's own refusals: malformed JSON, an unsupported media type.
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalid_request', error.message);
  }
  return null;
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const apiError = convertToApiError(error);
  if (!apiError) request.log.error({ err: error }, 'Request failed');
  const { statusCode, code, message, field } =
    apiError ?? new ApiError(500, 'internal_error', 'Internal server error');
  return reply.status(statusCode).send({ code, message, field } satisfies ApiErrorBody);
}
