import { type ReactNode, useState } from 'react';
import type { ColumnMapping } from '../../../../../core/api/menuImport';
import { formatCount } from '../../../../../core/text';
import {
  type CsvFile,
  useImportMenu,
  useImportPreview,
} from '../../../api/menuFiles';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import Notice from '../../../components/Notice';
import Skeleton from '../../../components/Skeleton';
import { showErrorToast, showToast } from '../../../components/toasts';
import { useCurrentRestaurant } from '../../../shell/useCurrentRestaurant';
import ChangeTable from './ChangeTable';
import ColumnMapper from './ColumnMapper';
import ProblemTable from './ProblemTable';

interface ImportReviewDialogProps {
  file: CsvFile;
  fileButton: ReactNode;
  onClose: () => void;
}

export default function ImportReviewDialog({
  file,
  fileButton,
  onClose,
}: ImportReviewDialogProps) {
  const { restaurant } = useCurrentRestaurant();
  const [mapping, setMapping] = useState<ColumnMapping>();
  const previewQuery = useImportPreview(restaurant.id, file, mapping);
  const menuImport = useImportMenu(restaurant.id, file);
  const preview = previewQuery.data;
  const changeCount =
    preview?.items.filter(({ action }) => action !== 'none').length ?? 0;
  const canImport =
    !previewQuery.isFetching &&
    preview?.problems.length === 0 &&
    changeCount > 0;

  function applyImport() {
    menuImport.mutate(mapping, {
      onSuccess() {
        showToast(`${formatCount(changeCount, 'item')} imported`);
        onClose();
      },
      onError: showErrorToast,
    });
  }

  return (
    <Dialog
      title="Review the import"
      description={file.name}
      size="large"
      onClose={onClose}
      footer={
        <>
          {fileButton}
          <Button
            variant="primary"
            disabled={!canImport}
            isLoading={menuImport.isPending}
            onClick={applyImport}
          >
            {canImport
              ? `Import ${formatCount(changeCount, 'item')}`
              : 'Import'}
          </Button>
        </>
      }
    >
      {previewQuery.isPending && <Skeleton />}
      {previewQuery.error && (
        <Notice tone="error">{previewQuery.error.message}</Notice>
      )}
      {preview && (
        <>
          <ColumnMapper
            preview={preview}
            mapping={mapping ?? preview.columns.map(column => column.field)}
            onChange={setMapping}
          />
          {preview.problems.length === 0 && (
            <ChangeTable items={preview.items} />
          )}
          {preview.problems.length > 0 && !preview.needsMapping && (
            <ProblemTable problems={preview.problems} />
          )}
        </>
      )}
    </Dialog>
  );
}
