/** A place where a line may end with no hyphen. */
export const addressBreak = () => '\u200b';
