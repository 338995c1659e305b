import { Dependencies, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { Pool } from 'pg';
import { createUnauthorizedError } from '../accounts/accounts.errors.js';
import { findAdminSession } from '../adminSessions/adminSessions.repository.js';
import { readSessionCookie } from '../adminSessions/sessionCookie.js';
import { findTerminalSession } from '../terminalSessions/terminalSessions.repository.js';
import { ACCESS_KEY } from './access.decorators.js';

function readBearerToken(request) {
  return request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
}

/**
 * Authenticates every route; one with no access decorator requires an admin.
 * Handlers receive `request.session` through Nest's `Session()`:
 * `{ orgId, adminId }`, or `{ orgId, userId, terminalId }` on a terminal route.
 */
@Injectable()
@Dependencies(Reflector, Pool)
export class AccessGuard {
  constructor(reflector, pool) {
    this.reflector = reflector;
    this.pool = pool;
  }

  async canActivate(context) {
    const access =
      this.reflector.get(ACCESS_KEY, context.getHandler()) ?? 'admin';
    if (access === 'public') {
      return true;
    }
    const request = context.switchToHttp().getRequest();
    request.session =
      access === 'terminal'
        ? await findTerminalSession(this.pool, readBearerToken(request))
        : await findAdminSession(this.pool, readSessionCookie(request));
    if (!request.session) {
      throw createUnauthorizedError(access);
    }
    return true;
  }
}
