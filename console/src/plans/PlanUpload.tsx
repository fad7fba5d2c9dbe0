import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { IoCloudUploadOutline } from 'react-icons/io5';
import type { Airport } from '../../../core/api/airports';
import { hasBundledPlan } from '../../../core/plans/bundledPlans';
import {
  parseAirportPlan,
  type PlanParseResult,
} from '../../../core/plans/parsePlan';
import {
  MAX_PLAN_BYTES,
  PLAN_TOO_LARGE_MESSAGE,
} from '../../../core/plans/planLimits';
import { airportsQuery } from '../api/airports';
import Button from '../components/Button';
import ConfirmDialog from '../components/ConfirmDialog';
import FileButton from '../components/FileButton';
import QueryState from '../components/QueryState';
import Row from '../components/Row';
import Stack from '../components/Stack';
import { showErrorToast, showToast } from '../components/toasts';
import PlanDraft from './PlanDraft';
import PlanPreview from './PlanPreview';
import { deletePlan, getPlanQuery, uploadPlan } from './planQueries';
import styles from './Plans.module.css';

async function parsePlanFile(
  file: File,
  airport: Airport,
): Promise<PlanParseResult> {
  return file.size > MAX_PLAN_BYTES
    ? { ok: false, problems: [PLAN_TOO_LARGE_MESSAGE] }
    : parseAirportPlan(await file.text(), airport);
}

export default function PlanUpload({ airport }: { airport: Airport }) {
  const queryClient = useQueryClient();
  const planQuery = useQuery(getPlanQuery(airport));
  const [draft, setDraft] = useState<{
    file: File;
    result: PlanParseResult;
  } | null>(null);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const hasUpload = airport.planVersion !== null;
  const fallback = hasBundledPlan(airport.code)
    ? "Preboard's own schematic"
    : 'a list of restaurants by terminal';

  async function finishChange(message: string) {
    await queryClient.invalidateQueries(airportsQuery);
    setDraft(null);
    setIsConfirmingRemoval(false);
    showToast(message);
  }

  const publication = useMutation({
    mutationFn: (file: File) => uploadPlan(airport.id, file),
    onSuccess: () => finishChange('Plan published'),
    onError: showErrorToast,
  });
  const removal = useMutation({
    mutationFn: () => deletePlan(airport.id),
    onSuccess: () => finishChange('Plan removed'),
  });

  return (
    <Stack>
      <p className={styles.caption}>
        {hasUpload
          ? 'This airport uses an uploaded plan.'
          : `Until you upload a plan, travelers get ${fallback}.`}{' '}
        A plan is a GeoJSON file of halls, gates, checkpoints and walkways, each
        with a kind and a level.
      </p>
      <Row>
        <FileButton
          accept=".geojson,.json"
          icon={IoCloudUploadOutline}
          disabled={publication.isPending}
          onFileSelect={file =>
            parsePlanFile(file, airport).then(
              result => setDraft({ file, result }),
              showErrorToast,
            )
          }
        >
          Choose a GeoJSON file
        </FileButton>
        {draft?.result.ok && (
          <Button
            variant="primary"
            isLoading={publication.isPending}
            onClick={() => publication.mutate(draft.file)}
          >
            Publish plan
          </Button>
        )}
        {draft && (
          <Button
            variant="ghost"
            disabled={publication.isPending}
            onClick={() => setDraft(null)}
          >
            Discard file
          </Button>
        )}
        {hasUpload && !draft && (
          <Button variant="danger" onClick={() => setIsConfirmingRemoval(true)}>
            Remove plan
          </Button>
        )}
      </Row>
      {draft ? (
        <PlanDraft
          airport={airport}
          fileName={draft.file.name}
          result={draft.result}
        />
      ) : (
        <QueryState query={planQuery}>
          {plan => plan && <PlanPreview plan={plan} />}
        </QueryState>
      )}
      {isConfirmingRemoval && (
        <ConfirmDialog
          title="Remove the uploaded plan?"
          message={`Travelers at ${airport.code} will get ${fallback}.`}
          confirmLabel="Remove plan"
          isPending={removal.isPending}
          error={removal.error}
          onConfirm={() => removal.mutate()}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Stack>
  );
}
