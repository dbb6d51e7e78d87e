import { useSelector } from 'react-redux';
import { selectProUnlocked } from '../../store/purchaseSlice';
import LockedPreview from './components/LockedPreview';

/** Replaces `children` with the locked preview for a free user, in a scrolling Screen. */
const ProGate = ({ children }) =>
  useSelector(selectProUnlocked) ? children : <LockedPreview />;

export default ProGate;
