import { Module } from '@nestjs/common';
import { ShippingPlansController } from './shippingPlans.controller.js';

@Module({ controllers: [ShippingPlansController] })
export class ShippingPlansModule {}
