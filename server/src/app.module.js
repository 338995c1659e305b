import path from 'node:path';
import { Dependencies, Global, Module } from '@nestjs/common';
import {
  APP_FILTER,
  APP_GUARD,
  APP_INTERCEPTOR,
  APP_PIPE,
  DiscoveryModule,
} from '@nestjs/core';
import { ServeStaticModule } from '@nestjs/serve-static';
import { Pool } from 'pg';
import { AccountsModule } from './accounts/accounts.module.js';
import { AccessGuard } from './auth/access.guard.js';
import { BillingModule } from './billing/billing.module.js';
import { CasesModule } from './cases/cases.module.js';
import { CONFIG } from './config.js';
import { HealthController } from './health/health.controller.js';
import { ApiExceptionFilter } from './http/apiException.filter.js';
import { JsonBodyInterceptor } from './http/jsonBody.interceptor.js';
import { ImportsModule } from './imports/imports.module.js';
import { InspectionsModule } from './inspections/inspections.module.js';
import { LOGGER } from './logging/logger.js';
import { MastersModule } from './masters/masters.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { ShipmentsModule } from './shipments/shipments.module.js';
import { ShippingPlansModule } from './shippingPlans/shippingPlans.module.js';
import { ValidationPipe } from './validation/validation.pipe.js';

const FEATURE_MODULES = [
  AccountsModule,
  MastersModule,
  InspectionsModule,
  ShipmentsModule,
  CasesModule,
  ReportsModule,
  ImportsModule,
  ShippingPlansModule,
  BillingModule,
];

@Global()
@Module({
  imports: [
    ...FEATURE_MODULES,
    DiscoveryModule,
    ServeStaticModule.forRoot({
      rootPath: path.join(import.meta.dirname, '../../admin/dist'),
      // Every other unknown path is a page, and gets index.html.
      exclude: ['/api/{*path}', '/assets/{*path}'],
    }),
  ],
  controllers: [HealthController],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_INTERCEPTOR, useClass: JsonBodyInterceptor },
    { provide: APP_PIPE, useClass: ValidationPipe },
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
  ],
})
@Dependencies(Pool)
export class AppModule {
  static forRoot({ config, logger, pool }) {
    return {
      module: AppModule,
      providers: [
        { provide: CONFIG, useValue: config },
        { provide: LOGGER, useValue: logger },
        { provide: Pool, useValue: pool },
      ],
      exports: [CONFIG, LOGGER, Pool],
    };
  }

  constructor(pool) {
    this.pool = pool;
  }

  onApplicationShutdown() {
    return this.pool.end();
  }
}
