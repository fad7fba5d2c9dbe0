import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { IoAdd, IoCreateOutline, IoPricetagsOutline } from 'react-icons/io5';
import type { CouponListing } from '../../../../core/api/operator';
import { getCouponsQuery } from '../../api/coupons';
import Button from '../../components/Button';
import DataTable from '../../components/DataTable';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import SearchField from '../../components/SearchField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { COUPON_COLUMNS } from './couponColumns';
import CouponDialog from './CouponDialog';

export default function CouponsPage() {
  const [searchText, setSearchText] = useState('');
  const [editor, setEditor] = useState<{ coupon?: CouponListing } | null>(null);
  const query = useDebouncedValue(searchText);
  const couponsQuery = useInfiniteQuery(getCouponsQuery(query));

  return (
    <Page
      title="Coupons"
      description="Travelers see every active coupon that they can use on the Offers tab."
      actions={
        <Button variant="primary" icon={IoAdd} onClick={() => setEditor({})}>
          Add coupon
        </Button>
      }
    >
      <SearchField
        label="Search by code or description"
        value={searchText}
        onValueChange={setSearchText}
      />
      <PagedList
        query={couponsQuery}
        emptyState={
          <EmptyState
            icon={IoPricetagsOutline}
            title={query ? 'No coupons match' : 'No coupons yet'}
            hint={
              query
                ? 'Try part of the code.'
                : 'A first-order discount is a good one to start with.'
            }
          />
        }
      >
        {coupons => (
          <DataTable
            label="Coupons"
            columns={COUPON_COLUMNS}
            items={coupons}
            getKey={coupon => coupon.code}
            renderActions={coupon => (
              <IconButton
                icon={IoCreateOutline}
                label={`Edit ${coupon.code}`}
                onClick={() => setEditor({ coupon })}
              />
            )}
          />
        )}
      </PagedList>
      {editor && (
        <CouponDialog coupon={editor.coupon} onClose={() => setEditor(null)} />
      )}
    </Page>
  );
}
