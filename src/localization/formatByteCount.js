import i18n from './i18n';

const BYTES_PER_KILOBYTE = 1e3;
const BYTES_PER_MEGABYTE = 1e6;
const MAX_FRACTIONAL_MEGABYTES = 10;

/** Returns text such as "42 KB", "3.1 MB" or "310 MB". */
export const formatByteCount = (byteCount, { formatNumber }) => {
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  if (megabytes < 1) {
    return i18n.t('fileSize.kilobytes', {
      size: formatNumber(Math.ceil(byteCount / BYTES_PER_KILOBYTE)),
    });
  }
  return i18n.t('fileSize.megabytes', {
    size: formatNumber(megabytes, megabytes < MAX_FRACTIONAL_MEGABYTES ? 1 : 0),
  });
};
