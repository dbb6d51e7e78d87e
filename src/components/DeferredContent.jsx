import { useIsFirstRender } from '../hooks/useIsFirstRender';

/** Mounts `children`, the end of a long screen, after the screen's first frame. */
const DeferredContent = ({ children }) =>
  useIsFirstRender() ? null : children;

export default DeferredContent;
