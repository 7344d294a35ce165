const SECRET_FIELDS = ['doorCode', 'entranceCode', 'wifiPassword'];

/** JSON that is fit for unencrypted storage: it opens no door. */
export const toJsonWithoutSecrets = (value) =>
  JSON.stringify(value, (field, item) => (SECRET_FIELDS.includes(field) ? undefined : item));
