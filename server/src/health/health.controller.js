import { Controller, Dependencies, Get } from '@nestjs/common';
import { Pool } from 'pg';
import { PublicRoute } from '../auth/access.decorators.js';
import { ApiError } from '../http/apiErrors.js';

@Controller('health')
@Dependencies(Pool)
export class HealthController {
  constructor(pool) {
    this.pool = pool;
  }

  @Get()
  @PublicRoute()
  async checkHealth() {
    try {
      await this.pool.query('SELECT 1');
    } catch (error) {
      throw new ApiError({
        status: 503,
        code: 'databaseUnavailable',
        message: `the database query failed with code ${error.code ?? 'unknown'}`,
      });
    }
    return { status: 'ok' };
  }
}
