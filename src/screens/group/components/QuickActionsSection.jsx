import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../context/DeviceContext';
import {
  getQuickActionError,
  MAX_QUICK_ACTION_COUNT,
} from '../../../domain/groupSchemas';
import { showErrorToast } from '../../../utils/toasts';
import { useDraftList } from '../hooks/useDraftList';
import { describeQuickAction } from '../itemSummaries';
import DraftListSection from './DraftListSection';
import QuickActionSheet from './QuickActionSheet';

const QuickActionsSection = ({ control, color, initialGroup }) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const list = useDraftList({ control, name: 'quickActions', initialGroup });
  const [activities, fields] = useWatch({
    control,
    name: ['activities', 'fields'],
  });

  const getError = quickAction =>
    getQuickActionError(quickAction, { activities, fields });

  const getRowProps = quickAction => {
    if (getError(quickAction)) {
      return {
        icon: faTriangleExclamation,
        color: 'error',
        title: quickAction.label,
        subtitle: t('quickActionEditor.needsAttention'),
      };
    }
    return {
      icon: faBolt,
      color,
      title: quickAction.label,
      subtitle: describeQuickAction(
        quickAction,
        { activities, fields },
        formatters,
      ),
    };
  };

  const handleAdd = () => {
    if (list.items.length >= MAX_QUICK_ACTION_COUNT) {
      showErrorToast({ code: 'QUICK_ACTION_LIMIT' });
    } else if (activities.length === 0) {
      showErrorToast({ code: 'QUICK_ACTION_WITHOUT_ACTIVITY' });
    } else {
      list.editNewItem({
        label: '',
        activityId: activities[0].id,
        presetValues: {},
      });
    }
  };

  return (
    <>
      <DraftListSection
        title={t('quickActionEditor.listTitle', {
          used: list.items.length,
          max: MAX_QUICK_ACTION_COUNT,
        })}
        addTitle={t('quickActionEditor.add')}
        emptyHint={t('quickActionEditor.emptyHint')}
        error={list.items.map(getError).filter(Boolean).join('\n')}
        list={list}
        getRowProps={getRowProps}
        onAdd={handleAdd}
      />
      {list.editor && (
        <QuickActionSheet
          editor={list.editor}
          activities={activities}
          groupFields={fields}
        />
      )}
    </>
  );
};

export default QuickActionsSection;
