import { createContext, useContext } from 'react';
import { hasMouse } from '../../platform/inputs/pointer';
import { TARGET } from '../../styles/layout';

/** The least height of buttons and chips. */
export const ControlHeight = createContext(TARGET);

export const useControlHeight = () => useContext(ControlHeight);

/** Lowers the controls inside it where there is a mouse. With touch they keep their size. */
export const Dense = ({ height = 32, children }) => (
  <ControlHeight value={hasMouse() ? height : TARGET}>{children}</ControlHeight>
);
