import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import {
  type StaffInvitation,
  staffInvitationSchema,
  type StaffRole,
} from '../../../../core/api/staff';
import { STAFF_ROLE_LABELS } from '../../../../core/staffRoles';
import { useInviteStaffMember } from '../../api/staff';
import FormDialog from '../../components/FormDialog';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import { showToast } from '../../components/toasts';
import { ROLE_DESCRIPTIONS } from './roleDescriptions';

interface InviteDialogProps {
  restaurantId: string | null;
  roles: StaffRole[];
  onClose: () => void;
}

export default function InviteDialog({
  restaurantId,
  roles,
  onClose,
}: InviteDialogProps) {
  const invitation = useInviteStaffMember(restaurantId);
  const { register, handleSubmit, watch, formState } = useForm<StaffInvitation>(
    {
      resolver: zodResolver(staffInvitationSchema),
      defaultValues: { email: '', role: roles[0] },
    },
  );

  function sendInvitation(values: StaffInvitation) {
    invitation.mutate(values, {
      onSuccess() {
        showToast(`Invitation sent to ${values.email}.`);
        onClose();
      },
    });
  }

  return (
    <FormDialog
      title="Invite by e-mail"
      description="They get a link and can sign in at once. Inviting someone again sets their role and resends the link."
      size="small"
      submitLabel="Send invitation"
      isDirty={formState.isDirty}
      isPending={invitation.isPending}
      error={invitation.error}
      onSubmit={handleSubmit(sendInvitation)}
      onClose={onClose}
    >
      <TextField
        label="E-mail address"
        type="email"
        autoComplete="off"
        error={formState.errors.email?.message}
        {...register('email')}
      />
      <SelectField
        label="Role"
        hint={ROLE_DESCRIPTIONS[watch('role')]}
        {...register('role')}
      >
        {roles.map(role => (
          <option key={role} value={role}>
            {STAFF_ROLE_LABELS[role]}
          </option>
        ))}
      </SelectField>
    </FormDialog>
  );
}
