import type { ServerContext } from './context';
import type { HttpApp } from './http/httpApp';
import { registerAccountModule } from './account/module';
import { registerAuthModule } from './auth/module';
import { registerAuditModule } from './audit/module';
import { registerCatalogModule } from './catalog/module';
import { registerCouponsModule } from './coupons/module';
import { registerImagesModule } from './images/module';
import { registerLiveModule } from './live/module';
import { registerMenuEditorModule } from './menuEditor/module';
import { registerNotificationsModule } from './notifications/module';
import { registerOperationsModule } from './operations/module';
import { registerOperatorModule } from './operator/module';
import { registerOrdersModule } from './orders/module';
import { registerPaymentMethodsModule } from './paymentMethods/module';
import { registerPaymentsModule } from './payments/module';
import { registerPlansModule } from './plans/module';
import { registerReceiptsModule } from './receipts/module';
import { registerReportsModule } from './reports/module';
import { registerSearchModule } from './search/module';
import { registerStaffModule } from './staff/module';

/** Registers a subject's routes, job handlers and event subscriptions. */
export type ServerModule = (
  app: HttpApp,
  context: ServerContext,
) => void | Promise<void>;

export const SERVER_MODULES: ServerModule[] = [
  registerAccountModule,
  registerAuthModule,
  registerAuditModule,
  registerCatalogModule,
  registerCouponsModule,
  registerImagesModule,
  registerLiveModule,
  registerMenuEditorModule,
  registerNotificationsModule,
  registerOperationsModule,
  registerOperatorModule,
  registerOrdersModule,
  registerPaymentMethodsModule,
  registerPaymentsModule,
  registerPlansModule,
  registerReceiptsModule,
  registerReportsModule,
  registerSearchModule,
  registerStaffModule,
];
