import type { MenuImport } from '../../../../../core/api/menuImport';
import { formatCents } from '../../../../../core/money';
import Badge from '../../../components/Badge';
import DataTable, { type TableColumn } from '../../../components/DataTable';
import Notice from '../../../components/Notice';
import IncrementalList from '../../../components/IncrementalList';

type ImportedItem = MenuImport['items'][number];

const COLUMNS: TableColumn<ImportedItem>[] = [
  { header: 'Row', renderCell: item => item.row },
  {
    header: 'Result',
    renderCell: ({ action }) =>
      action === 'create' ? (
        <Badge tone="success">New</Badge>
      ) : (
        <Badge tone="info">Changed</Badge>
      ),
  },
  {
    header: 'Item',
    renderCell: item => (
      <>
        <strong>{item.name}</strong>
        <small>
          {item.changes ? `Changes: ${item.changes}` : item.description}
        </small>
      </>
    ),
  },
  { header: 'Category', renderCell: item => item.category },
  {
    header: 'Price',
    align: 'right',
    renderCell: item => formatCents(item.priceCents),
  },
];

export default function ChangeTable({ items }: { items: ImportedItem[] }) {
  const updatedItems = items.filter(({ action }) => action === 'update');
  const createdItems = items.filter(({ action }) => action === 'create');
  const changedItems = [...updatedItems, ...createdItems];
  const unchangedCount = items.length - changedItems.length;

  if (changedItems.length === 0) {
    return (
      <Notice tone="info" title="Nothing to import">
        Your menu already matches this file.
      </Notice>
    );
  }
  return (
    <>
      <Notice
        tone="success"
        title={`${createdItems.length} new, ${updatedItems.length} changed, ${unchangedCount} unchanged`}
      >
        Items that are not in the file stay on your menu.
      </Notice>
      <IncrementalList items={changedItems}>
        {visibleItems => (
          <DataTable
            label="Changes"
            columns={COLUMNS}
            items={visibleItems}
            getKey={({ row }) => String(row)}
          />
        )}
      </IncrementalList>
    </>
  );
}
