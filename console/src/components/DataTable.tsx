import type { ReactNode } from 'react';
import { useIsFirstPaint } from '../hooks/useIsFirstPaint';
import styles from './DataTable.module.css';

const INITIAL_ROW_COUNT = 10;

export interface TableColumn<Item> {
  header: string;
  align?: 'right';
  /** A CSS width, which keeps the column still while rows are added or filtered. */
  width?: string;
  /** `<strong>` is a cell's main line and `<small>` its second line. */
  renderCell: (item: Item) => ReactNode;
}

interface DataTableProps<Item> {
  label: string;
  columns: TableColumn<Item>[];
  items: Item[];
  getKey: (item: Item) => string;
  /** Rendered as the last row, in bold. */
  totals?: Item;
  /** A last cell of buttons or links. One marked `data-row-action` covers its whole row. */
  renderActions?: (item: Item) => ReactNode;
}

export default function DataTable<Item>({
  label,
  columns,
  items,
  getKey,
  totals,
  renderActions,
}: DataTableProps<Item>) {
  const rowLimit = useIsFirstPaint() ? INITIAL_ROW_COUNT : items.length;

  function renderRow(item: Item) {
    return (
      <tr key={getKey(item)}>
        {columns.map(column => (
          <td
            key={column.header}
            data-label={column.header}
            data-align={column.align}
          >
            {column.renderCell(item)}
          </td>
        ))}
        {renderActions && (
          <td data-label="" data-align="right">
            {renderActions(item)}
          </td>
        )}
      </tr>
    );
  }

  return (
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className={styles.container}
    >
      <table aria-label={label} className={styles.table}>
        <thead>
          <tr>
            {columns.map(({ header, align, width }) => (
              <th key={header} scope="col" data-align={align} style={{ width }}>
                {header}
              </th>
            ))}
            {renderActions && (
              <th scope="col">
                <span className="visually-hidden">Actions</span>
              </th>
            )}
          </tr>
        </thead>
        <tbody>{items.slice(0, rowLimit).map(renderRow)}</tbody>
        {totals && <tfoot>{renderRow(totals)}</tfoot>}
      </table>
    </div>
  );
}
