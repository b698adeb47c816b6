import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '@shn/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';

/** As the system, SQLite and MariaDB say it. */
const NO_ROOM = ['ENOSPC', 'EDQUOT', 'EFBIG', 'SQLITE_FULL', 'ER_DISK_FULL', 'ER_RECORD_FILE_FULL'];

function send(reply: FastifyReply, error: ErrorCode, message: string, status?: number) {
  const body: ErrorBody = { error, message };
  return reply
    .status(status ?? ERROR_STATUS[error])
    .type('application/json')
    .send(body);
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error instanceof ApiError) return send(reply, error.code, error.message);
  const status = error.statusCode ?? 500;
  if (status === 413) return send(reply, 'too-large', error.message);
  if (status < 500) return send(reply, 'invalid-request', error.message, status);
  request.log.error({ err: error }, 'Request failed');
  if (NO_ROOM.includes(error.code)) return send(reply, 'disk-full', "The server's disk is full");
  return send(reply, 'internal', 'The server failed; its log has the cause');
}

export function sendNotFound(_request: FastifyRequest, reply: FastifyReply): FastifyReply {
  return send(reply, 'not-found', 'There is nothing at this address');
}
