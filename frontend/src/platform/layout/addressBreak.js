/** A place where a line may end with no hyphen. It would be copied along with the address, and spoil it. */
export const addressBreak = ({ isCopyable }) => (isCopyable ? '' : '\u200b');
