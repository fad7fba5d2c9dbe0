import type { ImportProblem } from '../../../../../core/api/menuImport';
import { formatCount } from '../../../../../core/text';
import DataTable, { type TableColumn } from '../../../components/DataTable';
import Notice from '../../../components/Notice';
import IncrementalList from '../../../components/IncrementalList';

const COLUMNS: TableColumn<ImportProblem>[] = [
  {
    header: 'Where',
    renderCell: ({ row }) => (
      <strong>{row ? `Row\u00a0${row}` : 'File'}</strong>
    ),
  },
  { header: 'Problem', renderCell: problem => problem.message },
];

export default function ProblemTable({
  problems,
}: {
  problems: ImportProblem[];
}) {
  return (
    <>
      <Notice
        tone="error"
        title={`${formatCount(problems.length, 'problem')} to fix`}
      >
        A file is imported whole or not at all. Correct it, then choose it
        again.
      </Notice>
      <IncrementalList items={problems}>
        {visibleProblems => (
          <DataTable
            label="Problems"
            columns={COLUMNS}
            items={visibleProblems}
            getKey={({ row }) => String(row)}
          />
        )}
      </IncrementalList>
    </>
  );
}
