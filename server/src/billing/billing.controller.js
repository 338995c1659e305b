import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  Put,
  Query,
  Session,
} from '@nestjs/common';
import { Pool } from 'pg';
import { CONFIG } from '../config.js';
import { pageQuerySchema } from '../validation/schemas.js';
import {
  getBillingDetails,
  listTerminalUsage,
  saveBillingDetails,
} from './billing.repository.js';
import { billingDetailsSchema } from './billing.schemas.js';
import { getCurrentMonth } from './billingDates.js';
import { listInvoices } from './invoices.repository.js';

@Controller('api/billing')
@Dependencies(Pool, CONFIG)
export class BillingController {
  constructor(pool, config) {
    this.pool = pool;
    this.billingConfig = config.billing;
  }

  @Get('usage')
  @Bind(Session())
  async getUsage({ orgId }) {
    const { timeZone, price } = this.billingConfig;
    const month = getCurrentMonth(timeZone);
    const terminals = await listTerminalUsage(this.pool, orgId, {
      month,
      timeZone,
    });
    const totalMinorUnits = terminals.length * (price?.priceMinorUnits ?? 0);
    return { month, timeZone, terminals, price, totalMinorUnits };
  }

  @Get('details')
  @Bind(Session())
  getDetails({ orgId }) {
    return getBillingDetails(this.pool, orgId);
  }

  @Put('details')
  @Bind(Session(), Body({ schema: billingDetailsSchema }))
  async saveDetails({ orgId }, details) {
    await saveBillingDetails(this.pool, orgId, details);
    return details;
  }

  @Get('invoices')
  @Bind(Session(), Query({ schema: pageQuerySchema }))
  listInvoices({ orgId }, query) {
    return listInvoices(this.pool, orgId, query);
  }
}
