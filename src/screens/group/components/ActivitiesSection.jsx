import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { NEW_ACTIVITY } from '../../../domain/groupDraft';
import { useDraftList } from '../hooks/useDraftList';
import { ACTIVITY_MODE_ICONS } from '../itemIcons';
import { describeActivity } from '../itemSummaries';
import ActivitySheet from './ActivitySheet';
import DraftListSection from './DraftListSection';

const ActivitiesSection = ({ control, color, initialGroup }) => {
  const { t } = useTranslation();
  const list = useDraftList({ control, name: 'activities', initialGroup });

  return (
    <>
      <DraftListSection
        title={t('activityEditor.listTitle')}
        addTitle={t('activityEditor.add')}
        emptyHint={t('activityEditor.emptyHint')}
        list={list}
        getRowProps={activity => ({
          icon: ACTIVITY_MODE_ICONS[activity.mode],
          color,
          title: activity.name,
          subtitle: describeActivity(activity),
        })}
        onAdd={() => list.editNewItem(NEW_ACTIVITY)}
      />
      {list.editor && <ActivitySheet editor={list.editor} />}
    </>
  );
};

export default memo(ActivitiesSection);
