const isEmpty = (value) => (value ?? '') === '';

/** Whether two values of a field mean the same. A form has '' and true where the database has null and 1. */
export function isSameValue(one, other) {
  if (isEmpty(one) || isEmpty(other)) return isEmpty(one) && isEmpty(other);
  if (typeof one === 'boolean' || typeof other === 'boolean') return Boolean(one) === Boolean(other);
  if (typeof one !== 'object' || typeof other !== 'object') return one === other;
  return Object.keys({ ...one, ...other }).every((key) => isSameValue(one[key], other[key]));
}
