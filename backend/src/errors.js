/** Every refusal and its HTTP status. Its text is `errors.<code>` in common/locales. */
const STATUS_BY_CODE = {
  invalid_input: 400,
  wrong_code: 400,
  wrong_link: 400,
  bad_picture: 400,
  unknown_photo: 400,
  ambiguous_dates: 400,
  empty_list: 400,
  no_addresses: 400,
  no_room_columns: 400,
  unclosed_quote: 400,
  unreadable_list: 400,
  unknown_sheet: 400,
  signed_out: 401,
  forbidden: 403,
  no_invitation: 403,
  not_found: 404,
  client_id_reused: 409,
  changed_meanwhile: 409,
  ask_operator: 409,
  not_a_resident: 409,
  person_deactivated: 409,
  last_staff: 409,
  person_erased: 409,
  stay_open: 409,
  company_has_rooms: 409,
  contract_in_use: 409,
  contract_ended: 409,
  has_stays: 409,
  room_archived: 409,
  room_exists: 409,
  checklist_full: 409,
  list_changed: 409,
  stay_overlap: 409,
  stay_closed: 409,
  stay_begun: 409,
  stay_continues: 409,
  stay_not_begun: 409,
  stay_over: 409,
  night_without_room: 409,
  needs_confirmation: 409,
  no_address: 409,
  other_role: 409,
  other_company: 409,
  invite_accepted: 409,
  address_in_use: 409,
  status_not_allowed: 409,
  move_out_not_open: 409,
  move_out_incomplete: 409,
  round_closed: 409,
  already_chased: 409,
  notice_ended: 409,
  already_approved: 409,
  already_returned: 409,
  time_overlap: 409,
  version_replaced: 409,
  too_large: 413,
  too_many_values: 413,
  too_many_rows: 413,
  list_too_large: 413,
  picture_too_large: 413,
  too_many_codes: 429,
  too_many_tries: 429,
  too_many_requests: 429,
  too_many_uploads: 429,
  too_many_unused_uploads: 429,
  unknown: 500,
  busy: 503,
};

export class Refusal extends Error {
  /** `details` are the params of the text; `fields` holds a problem for each input field at fault. */
  constructor(code, details, fields) {
    super(code);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.details = details;
    this.fields = fields;
  }
}

export const invalidField = (field, code) => new Refusal('invalid_input', undefined, { [field]: { code } });

/** What a policy hides is answered exactly like what does not exist. */
export function found(record) {
  if (!record) throw new Refusal('not_found');
  return record;
}

/** A mistake in the settings or on the command line, shown to the operator without a stack trace. */
export class SetupError extends Error {}
