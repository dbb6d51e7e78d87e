import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../context/DeviceContext';
import { NEW_FIELD } from '../../../domain/groupDraft';
import { useDraftList } from '../hooks/useDraftList';
import { FIELD_KIND_ICONS } from '../itemIcons';
import { describeField } from '../itemSummaries';
import DraftListSection from './DraftListSection';
import FieldSheet from './FieldSheet';

const FieldsSection = ({ control, color, initialGroup }) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const list = useDraftList({ control, name: 'fields', initialGroup });

  return (
    <>
      <DraftListSection
        title={t('fieldEditor.listTitle')}
        addTitle={t('fieldEditor.add')}
        emptyHint={t('fieldEditor.emptyHint')}
        list={list}
        getRowProps={field => ({
          icon: FIELD_KIND_ICONS[field.kind],
          color,
          title: field.label,
          subtitle: describeField(field, formatters),
        })}
        onAdd={() => list.editNewItem(NEW_FIELD)}
      />
      {list.editor && <FieldSheet editor={list.editor} />}
    </>
  );
};

export default memo(FieldsSection);
