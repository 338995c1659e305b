import { Module } from '@nestjs/common';
import { CustomersController } from '../customers/customers.controller.js';
import { DocumentSettingsController } from '../documentSettings/documentSettings.controller.js';
import { LabelFormatsController } from '../labelFormats/labelFormats.controller.js';
import { StoresController } from '../stores/stores.controller.js';
import { MastersController } from './masters.controller.js';

@Module({
  controllers: [
    CustomersController,
    DocumentSettingsController,
    LabelFormatsController,
    MastersController,
    StoresController,
  ],
})
export class MastersModule {}
