import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiSecurity } from '@nestjs/swagger';

export const ACCESS_KEY = Symbol('access');

/** Opens a route to requests with no credentials. */
export function PublicRoute() {
  return applyDecorators(SetMetadata(ACCESS_KEY, 'public'), ApiSecurity({}));
}

/** Requires a terminal's bearer token instead of an admin's cookie. */
export function TerminalRoute() {
  return applyDecorators(SetMetadata(ACCESS_KEY, 'terminal'), ApiBearerAuth());
}
