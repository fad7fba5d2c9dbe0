export interface PaymentMethodTables {}
