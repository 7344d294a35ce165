// A phone has nothing to hover with.
export const tooltip = () => ({});
