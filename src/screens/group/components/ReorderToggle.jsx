import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';

/** The `action` of a Section. Its negative margin keeps the heading's height. */
const ReorderToggle = ({ listName, isReordering, onChange }) => {
  const { t } = useTranslation();
  const key = isReordering ? 'reorderToggle.finish' : 'reorderToggle.start';

  return (
    <Touchable
      label={t(`${key}Label`, { listName })}
      className="-mb-2 -mt-[18px] min-h-[44px] min-w-[64px] items-end justify-end px-1 pb-2"
      onPress={() => onChange(!isReordering)}
    >
      <AppText variant="caption" weight="semibold" tone="primary">
        {t(key)}
      </AppText>
    </Touchable>
  );
};

export default ReorderToggle;
