import { useState } from 'react';
import {
  type ColumnMapping,
  CSV_FIELD_LABELS,
  CSV_FIELDS,
  type MenuImport,
} from '../../../../../core/api/menuImport';
import { formatCount } from '../../../../../core/text';
import Notice from '../../../components/Notice';
import SelectField from '../../../components/SelectField';
import styles from './Import.module.css';

interface ColumnMapperProps {
  preview: MenuImport;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export default function ColumnMapper({
  preview,
  mapping,
  onChange,
}: ColumnMapperProps) {
  const [isInitiallyOpen] = useState(preview.needsMapping);
  const ignoredHeaders = preview.columns
    .filter((_column, index) => !mapping[index])
    .map(column => column.header);

  /** A field belongs to one column, so choosing it clears it elsewhere. */
  function assignField(columnIndex: number, value: string) {
    const field = CSV_FIELDS.find(candidate => candidate === value) ?? null;
    onChange(
      mapping
        .map(other => (other === field ? null : other))
        .with(columnIndex, field),
    );
  }

  return (
    <>
      <details open={isInitiallyOpen} className={styles.mapper}>
        <summary>
          <strong>
            {formatCount(mapping.length - ignoredHeaders.length, 'column')}{' '}
            matched
          </strong>
          {ignoredHeaders.length > 0 &&
            ` · Ignoring ${ignoredHeaders.join(', ')}`}
        </summary>
        <div className={styles.columns}>
          {preview.columns.map(({ header, example }, index) => (
            <SelectField
              key={index}
              label={header}
              hint={example ? `Such as “${example}”` : 'Empty in every row'}
              value={mapping[index] ?? ''}
              onChange={event => assignField(index, event.target.value)}
            >
              <option value="">Ignore</option>
              {CSV_FIELDS.map(field => (
                <option key={field} value={field}>
                  {CSV_FIELD_LABELS[field]}
                </option>
              ))}
            </SelectField>
          ))}
        </div>
      </details>
      {preview.needsMapping && (
        <Notice tone="warning" title="Tell us what the columns hold">
          {preview.problems.map(({ message }) => (
            <p key={message}>{message}</p>
          ))}
        </Notice>
      )}
    </>
  );
}
