import type { ReactNode } from 'react';
import styles from './DataTable.module.css';

export interface TableColumn<Item> {
  header: string;
  align?: 'right';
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
  function renderRow(item: Item) {
    return (
      <tr key={getKey(item)}>
        {columns.map(column => (
          <td key={column.header} data-align={column.align}>
            {column.renderCell(item)}
          </td>
        ))}
        {renderActions && <td data-align="right">{renderActions(item)}</td>}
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
            {columns.map(({ header, align }) => (
              <th key={header} scope="col" data-align={align}>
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
        <tbody>{items.map(renderRow)}</tbody>
        {totals && <tfoot>{renderRow(totals)}</tfoot>}
      </table>
    </div>
  );
}
