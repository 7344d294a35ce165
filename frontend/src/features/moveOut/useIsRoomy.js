import { useWindowDimensions } from 'react-native';

const ROOMY_FROM = 1320;

/** Whether the pane beside the sidebar and the inbox has room for three columns. */
export const useIsRoomy = () => useWindowDimensions().width >= ROOMY_FROM;
