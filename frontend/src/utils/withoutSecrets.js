const SECRET_FIELDS = ['doorCode', 'entranceCode', 'wifiPassword'];

/** JSON for unencrypted storage, without door codes, entrance codes or Wi-Fi passwords. */
export const toJsonWithoutSecrets = (value) =>
  JSON.stringify(value, (field, item) => (SECRET_FIELDS.includes(field) ? undefined : item));
