/** Any text of a page can be copied, and this break is not copied with it. */
export const addressBreak = ({ key }) => <wbr key={key} />;
