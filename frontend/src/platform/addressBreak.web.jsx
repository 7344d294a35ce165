/** An invisible character would be copied along with the address, and spoil it. */
export const addressBreak = (key) => <wbr key={key} />;
