/** The `companyId` of a filter is an id, or `none` for what belongs to no company. */
export const ofCompany = (column, companyId) => (eb) =>
  companyId === 'none' ? eb(column, 'is', null) : eb(column, '=', companyId);

export async function nameOfCompany({ db }, id) {
  const company = await db.selectFrom('companies').select('name').where('id', '=', id).executeTakeFirst();
  return company?.name ?? null;
}
