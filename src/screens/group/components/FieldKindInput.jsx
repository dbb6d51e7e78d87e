import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import FormField from '../../../components/FormField';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import SegmentedControl from '../../../components/SegmentedControl';
import { useTheme } from '../../../context/ThemeContext';
import { FIELD_KINDS } from '../../../domain/groupSchemas';
import { FIELD_KIND_ICONS } from '../itemIcons';

/** The kind is locked once presets or entries can hold values of that kind. */
const FieldKindInput = ({ value, isLocked, onChange }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (isLocked) {
    return (
      <ListRow
        icon={FIELD_KIND_ICONS[value]}
        title={t(`fieldEditor.kinds.${value}`)}
        subtitle={t('errors.FIELD_KIND_CHANGED')}
        trailing={
          <Icon icon={faLock} size={13} color={colors.foregroundMuted} />
        }
      />
    );
  }

  return (
    <FormField label={t('fieldEditor.kind')}>
      <SegmentedControl
        label={t('fieldEditor.kind')}
        options={FIELD_KINDS}
        getTitle={option => t(`fieldEditor.kinds.${option}`)}
        value={value}
        onChange={onChange}
      />
    </FormField>
  );
};

export default FieldKindInput;
