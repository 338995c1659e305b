import {
  Bind,
  Body,
  Controller,
  Dependencies,
  HttpCode,
  Post,
  Session,
  UseInterceptors,
} from '@nestjs/common';
import { Pool } from 'pg';
import { TerminalRoute } from '../auth/access.decorators.js';
import { SkipJsonBody } from '../http/jsonBody.interceptor.js';
import { UploadBodyInterceptor } from './uploadBody.interceptor.js';
import { saveUpload } from './uploads.service.js';
import { uploadSchema } from './uploadSchema.js';

@Controller('inspections')
@Dependencies(Pool)
export class UploadsController {
  constructor(pool) {
    this.pool = pool;
  }

  @Post()
  @HttpCode(200)
  @TerminalRoute()
  @SkipJsonBody()
  @UseInterceptors(UploadBodyInterceptor)
  @Bind(Session(), Body({ schema: uploadSchema }))
  async receiveUpload(session, upload) {
    await saveUpload(this.pool, session, upload);
    return { id: upload.id, revision: upload.revision };
  }
}
