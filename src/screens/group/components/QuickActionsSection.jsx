import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { memo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../context/DeviceContext';
import {
  getQuickActionError,
  MAX_QUICK_ACTION_COUNT,
} from '../../../domain/groupSchemas';
import { useDraftList } from '../hooks/useDraftList';
import { describeQuickAction } from '../itemSummaries';
import DraftListSection from './DraftListSection';
import QuickActionSheet from './QuickActionSheet';

const getAddErrorKey = (quickActions, activities) => {
  if (quickActions.length >= MAX_QUICK_ACTION_COUNT) {
    return 'groupValidation.quickActionLimit';
  }
  return activities.length === 0 ? 'groupValidation.noActivities' : null;
};

const QuickActionsSection = ({ control, color, initialGroup }) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const list = useDraftList({ control, name: 'quickActions', initialGroup });
  const [activities, fields] = useWatch({
    control,
    name: ['activities', 'fields'],
  });
  const [shownErrorKey, setShownErrorKey] = useState(null);
  const addErrorKey = getAddErrorKey(list.items, activities);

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

  const errors = list.items.map(getError).filter(Boolean);
  if (addErrorKey && addErrorKey === shownErrorKey) {
    errors.push(t(addErrorKey));
  }

  const handleAdd = () => {
    setShownErrorKey(addErrorKey);
    if (!addErrorKey) {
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
        error={errors.join('\n')}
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

export default memo(QuickActionsSection);
