import { createSignedInStaff } from '../../support/fixtures';

/** Removes the staff member through the API, as an operator would. Their session stays valid. */
export async function removeStaff(server, staff, restaurantId) {
  const operator = await createSignedInStaff(server, 'operator');
  const staffUrl = `/partner/restaurants/${restaurantId}/staff`;
  const members = (await operator.get(staffUrl)).body;
  const { id } = members.find(member => member.email === staff.user.email);
  await operator.delete(`${staffUrl}/${id}`);
}

export async function createRemovedManager(server, restaurantId) {
  const manager = await createSignedInStaff(server, 'manager', restaurantId);
  await removeStaff(server, manager, restaurantId);
  return manager;
}
