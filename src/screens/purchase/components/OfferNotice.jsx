import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faReceipt } from '@fortawesome/free-solid-svg-icons/faReceipt';
import { faStoreSlash } from '@fortawesome/free-solid-svg-icons/faStoreSlash';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListRow from '../../../components/ListRow';
import { useGetProductQuery } from '../../../store/purchaseApi';
import { selectLockReason } from '../../../store/purchaseSlice';

const NOTICE_TILES = {
  pending: { icon: faHourglassHalf, color: 'amber' },
  revoked: { icon: faReceipt, color: 'slate' },
  unavailable: { icon: faStoreSlash, color: 'coral' },
};

/** Explains a pending or revoked purchase or an unreachable store, or shows `fallback`. */
const OfferNotice = ({ fallback }) => {
  const { t } = useTranslation();
  const lockReason = useSelector(selectLockReason);
  const { isError } = useGetProductQuery();
  const noticeName =
    isError && lockReason !== 'pending' ? 'unavailable' : lockReason;

  if (!noticeName) {
    return fallback;
  }
  return (
    <ListRow
      {...NOTICE_TILES[noticeName]}
      title={t(`purchase.notices.${noticeName}.title`)}
      subtitle={t(`purchase.notices.${noticeName}.message`)}
    />
  );
};

export default OfferNotice;
