import {
  Bind,
  Controller,
  Dependencies,
  HttpCode,
  Param,
  Post,
  Query,
  Session,
  UploadedFile,
} from '@nestjs/common';
import { idSchema } from '../validation/schemas.js';
import { FileUpload } from './fileUpload.decorator.js';
import {
  planImportQuerySchema,
  storeImportQuerySchema,
} from './imports.schemas.js';
import { ImportsService } from './imports.service.js';

@Controller('api/customers/:customerId')
@Dependencies(ImportsService)
export class ImportsController {
  constructor(importsService) {
    this.importsService = importsService;
  }

  @Post('store-imports')
  @HttpCode(200)
  @FileUpload()
  @Bind(
    Session(),
    Param('customerId', { schema: idSchema }),
    Query({ schema: storeImportQuerySchema }),
    UploadedFile(),
  )
  importStores({ orgId }, customerId, query, { buffer: bytes }) {
    return this.importsService.importStores(
      { orgId, customerId, bytes },
      query,
    );
  }

  @Post('plan-imports')
  @HttpCode(200)
  @FileUpload()
  @Bind(
    Session(),
    Param('customerId', { schema: idSchema }),
    Query({ schema: planImportQuerySchema }),
    UploadedFile(),
  )
  importPlan({ orgId }, customerId, query, { buffer: bytes }) {
    return this.importsService.importPlan({ orgId, customerId, bytes }, query);
  }
}
