import { ApiError } from './api-error';

export function parseBearerToken(authorizationHeader = ''): string {
  const token = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  if (!token) throw new ApiError('unauthorized', 'The Authorization header must hold a bearer token');
  return token;
}
