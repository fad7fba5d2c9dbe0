import { useMutation, useQuery } from '@tanstack/react-query';
import { IoBarChartOutline, IoDownloadOutline } from 'react-icons/io5';
import type { SalesReport } from '../../../../core/api/reports';
import { downloadPaymentsCsv, getSalesReportQuery } from '../../api/reports';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import { showErrorToast } from '../../components/toasts';
import { useCurrentRestaurant } from '../../shell/useCurrentRestaurant';
import DateRangePicker from './DateRangePicker';
import SalesChart from './SalesChart';
import SalesSummary from './SalesSummary';
import SalesTable from './SalesTable';
import { useDateRange } from './useDateRange';

function ReportContent({ report }: { report: SalesReport }) {
  if (report.totals.orderCount === 0 && report.totals.refundCents === 0) {
    return (
      <EmptyState
        icon={IoBarChartOutline}
        title="No sales in this period"
        hint="An order counts once you accept it. Try a longer period."
      />
    );
  }
  return (
    <>
      <SalesSummary totals={report.totals} />
      {report.days.length > 1 && (
        <Card title="Net total by day">
          <SalesChart days={report.days} />
        </Card>
      )}
      <SalesTable report={report} />
    </>
  );
}

export default function ReportsPage() {
  const { restaurant } = useCurrentRestaurant();
  const dateRange = useDateRange(7);
  const reportQuery = useQuery(
    getSalesReportQuery(restaurant.id, dateRange.range),
  );
  const download = useMutation({
    mutationFn: () => downloadPaymentsCsv(restaurant.id, dateRange.range),
    onError: showErrorToast,
  });

  return (
    <Page
      title="Reports"
      description={`By day, in ${restaurant.airportCode} time.`}
      actions={
        <Row align="start">
          <DateRangePicker {...dateRange} />
          <Button
            icon={IoDownloadOutline}
            isLoading={download.isPending}
            onClick={() => download.mutate()}
          >
            Download CSV
          </Button>
        </Row>
      }
    >
      <QueryState query={reportQuery}>
        {report => <ReportContent report={report} />}
      </QueryState>
    </Page>
  );
}
