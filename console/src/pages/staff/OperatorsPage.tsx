import StaffList from './StaffList';

export default function OperatorsPage() {
  return (
    <StaffList
      title="Operators"
      description="Who runs Preboard. Invite managers and crew on their restaurant's Staff page."
      restaurantId={null}
      managedRoles={['operator']}
    />
  );
}
