// CSS can say it, so nothing is measured and rendered again.
export const useContentWidth = () => ['max-content', {}];
