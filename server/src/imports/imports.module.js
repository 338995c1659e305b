import { Module } from '@nestjs/common';
import { ImportsController } from './imports.controller.js';
import { ImportsService } from './imports.service.js';
import { TableReader } from './tableReader/tableReader.js';

@Module({
  controllers: [ImportsController],
  providers: [ImportsService, TableReader],
})
export class ImportsModule {}
