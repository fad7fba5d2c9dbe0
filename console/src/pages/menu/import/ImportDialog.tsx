import { useMutation } from '@tanstack/react-query';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { MAX_IMPORT_MEGABYTES } from '../../../../../core/api/menuImport';
import { readCsvFile } from '../../../api/menuFiles';
import Dialog from '../../../components/Dialog';
import EmptyState from '../../../components/EmptyState';
import FileButton from '../../../components/FileButton';
import Notice from '../../../components/Notice';
import ImportReviewDialog from './ImportReviewDialog';

const ACCEPTED_FILES = '.csv,.tsv,.txt,text/csv';

export default function ImportDialog({ onClose }: { onClose: () => void }) {
  const fileRead = useMutation({ mutationFn: readCsvFile });

  if (fileRead.data) {
    return (
      <ImportReviewDialog
        key={fileRead.data.readAt}
        file={fileRead.data}
        fileButton={
          <FileButton accept={ACCEPTED_FILES} onFileSelect={fileRead.mutate}>
            Choose another file
          </FileButton>
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog title="Import a menu" onClose={onClose}>
      {fileRead.error && <Notice tone="error">{fileRead.error.message}</Notice>}
      <EmptyState
        icon={IoDocumentTextOutline}
        title="Start from your spreadsheet or register"
        hint={`Save it as a CSV file of up to ${MAX_IMPORT_MEGABYTES} MB. Each row needs only a name and a price. You will see what changes before anything is saved.`}
        action={
          <FileButton
            variant="primary"
            accept={ACCEPTED_FILES}
            isLoading={fileRead.isPending}
            onFileSelect={fileRead.mutate}
          >
            Choose a file
          </FileButton>
        }
      />
    </Dialog>
  );
}
