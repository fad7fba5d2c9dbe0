import App from '../../App';
import { createBrowserServices } from '../../platform/browser/browserServices';
import { apiUrl, mountApp } from '../../platform/browser/mountApp';
import { createLocalPush } from './localPush';
import { createDevPaymentService, DevPaymentPrompt } from './paymentStandIn';

const services = {
  ...createBrowserServices({ apiUrl }),
  payments: createDevPaymentService(),
  push: createLocalPush(),
};

mountApp(
  <>
    <App services={services} />
    <DevPaymentPrompt />
  </>,
);
