import { useState } from 'react';
import type { Order } from '../../../core/api/orders';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryFallback from '../../components/QueryFallback';
import Screen from '../../components/Screen';
import ScreenFooter from '../../components/ScreenFooter';
import ScreenHeader from '../../components/ScreenHeader';
import { showErrorFlash } from '../../components/showErrorFlash';
import { useServices } from '../../context/ServicesContext';
import OrderFallbackScreen from '../../orders/OrderFallbackScreen';
import { useOrder } from '../../queries/orders';
import { useReceiptFile } from '../../queries/receiptFile';
import type { RootScreenProps } from '../../types/navigation';

const TITLE = 'PDF receipt';

function ReceiptPdf({ order }: { order: Order }) {
  const { crashReporter, receiptFiles } = useServices();
  const fileQuery = useReceiptFile(order);
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const fileName = fileQuery.data;
  const header = (
    <ScreenHeader title={TITLE} subtitle={order.restaurant.name} />
  );

  if (fileName === undefined) {
    return (
      <Screen header={header}>
        <QueryFallback query={fileQuery} />
      </Screen>
    );
  }

  function handleViewerError(error: Error) {
    crashReporter.reportError(error);
    setHasViewerFailed(true);
  }

  async function downloadAgain() {
    await fileQuery.refetch();
    setHasViewerFailed(false);
  }

  return (
    <Screen
      header={header}
      footer={
        <ScreenFooter>
          <AppText variant="caption" align="center">
            Saved on this device, so it opens offline too.
          </AppText>
          <Button
            label="Share PDF"
            icon="share-outline"
            onPress={() =>
              receiptFiles.shareFile(fileName).catch(showErrorFlash)
            }
          />
        </ScreenFooter>
      }
    >
      {hasViewerFailed ? (
        <EmptyState
          icon="document-text-outline"
          tone="error"
          title="We can't show this PDF"
          message="Download it again, or share it to open it in another app."
          action={{
            label: 'Download again',
            loading: fileQuery.isFetching,
            onPress: downloadAgain,
          }}
        />
      ) : (
        <receiptFiles.Viewer fileName={fileName} onError={handleViewerError} />
      )}
    </Screen>
  );
}

export default function ReceiptPdfScreen({
  route,
}: RootScreenProps<'ReceiptPdf'>) {
  const query = useOrder(route.params.orderId);
  return query.data ? (
    <ReceiptPdf order={query.data} />
  ) : (
    <OrderFallbackScreen title={TITLE} query={query} />
  );
}
