import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { IoPeopleOutline, IoPersonAddOutline } from 'react-icons/io5';
import type { StaffMember, StaffRole } from '../../../../core/api/staff';
import { STAFF_ROLE_LABELS } from '../../../../core/staffRoles';
import { getStaffMembersQuery, useRemoveStaffMember } from '../../api/staff';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import DataTable, { type TableColumn } from '../../components/DataTable';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import QueryState from '../../components/QueryState';
import InviteDialog from './InviteDialog';
import { ROLE_DESCRIPTIONS } from './roleDescriptions';

const COLUMNS: TableColumn<StaffMember>[] = [
  { header: 'E-mail', renderCell: ({ email }) => <strong>{email}</strong> },
  {
    header: 'Role',
    renderCell: ({ role }) => (
      <Badge tone={role === 'crew' ? 'neutral' : 'brand'}>
        {STAFF_ROLE_LABELS[role]}
      </Badge>
    ),
  },
  { header: 'Access', renderCell: ({ role }) => ROLE_DESCRIPTIONS[role] },
];

interface StaffListProps {
  title: string;
  description: string;
  /** Null lists the operators. */
  restaurantId: string | null;
  /** The roles that the signed-in user may invite and remove. */
  managedRoles: StaffRole[];
}

export default function StaffList({
  title,
  description,
  restaurantId,
  managedRoles,
}: StaffListProps) {
  const membersQuery = useQuery(getStaffMembersQuery(restaurantId));
  const removal = useRemoveStaffMember(restaurantId);
  const [isInviting, setIsInviting] = useState(false);
  const [memberToRemove, setMemberToRemove] = useState<StaffMember | null>(
    null,
  );

  function closeRemoval() {
    setMemberToRemove(null);
    removal.reset();
  }

  function renderRemoveButton(member: StaffMember) {
    return (
      managedRoles.includes(member.role) && (
        <Button
          aria-label={`Remove ${member.email}`}
          onClick={() => setMemberToRemove(member)}
        >
          Remove
        </Button>
      )
    );
  }

  return (
    <Page
      title={title}
      description={description}
      actions={
        <Button
          variant="primary"
          icon={IoPersonAddOutline}
          onClick={() => setIsInviting(true)}
        >
          Invite
        </Button>
      }
    >
      <QueryState query={membersQuery}>
        {members =>
          members.length > 0 ? (
            <DataTable
              label={title}
              columns={COLUMNS}
              items={members}
              getKey={member => member.id}
              renderActions={renderRemoveButton}
            />
          ) : (
            <EmptyState
              icon={IoPeopleOutline}
              title="No staff yet"
              hint="Invite the manager first. They can then invite their own crew."
            />
          )
        }
      </QueryState>
      {isInviting && (
        <InviteDialog
          restaurantId={restaurantId}
          roles={managedRoles}
          onClose={() => setIsInviting(false)}
        />
      )}
      {memberToRemove && (
        <ConfirmDialog
          title="Remove this person?"
          message={`${memberToRemove.email} loses ${memberToRemove.role} access at once, on every device.`}
          confirmLabel="Remove"
          isPending={removal.isPending}
          error={removal.error}
          onConfirm={() =>
            removal.mutate(memberToRemove.id, { onSuccess: closeRemoval })
          }
          onClose={closeRemoval}
        />
      )}
    </Page>
  );
}
