export const telephoneLink = (number) => `tel:${number.replace(/[^\d+]/g, '')}`;
