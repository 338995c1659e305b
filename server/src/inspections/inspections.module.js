import { Module } from '@nestjs/common';
import { InspectionsController } from './inspections.controller.js';
import { UploadsController } from './uploads.controller.js';

@Module({ controllers: [InspectionsController, UploadsController] })
export class InspectionsModule {}
