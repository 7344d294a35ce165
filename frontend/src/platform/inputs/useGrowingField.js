/**
 * The props of a `TextField` that grows with its text, from `least` to `most` high. A phone does that itself,
 * and an iPhone reports no new content size for a field whose height is fixed.
 */
export const useGrowingField = ({ least, most }) => ({ inputStyle: { minHeight: least, maxHeight: most } });
