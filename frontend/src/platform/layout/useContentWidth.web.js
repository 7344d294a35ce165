// CSS can say it, so nothing is measured and drawn again.
export const useContentWidth = () => ['max-content', {}];
