import { useIsFirstFrame } from '../hooks/useIsFirstFrame';

/** Mounts `children`, the end of a long screen, after the screen's first frame. */
const DeferredContent = ({ children }) => (useIsFirstFrame() ? null : children);

export default DeferredContent;
