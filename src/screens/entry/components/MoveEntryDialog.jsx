import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { useFormatters } from '../../../context/DeviceContext';
import { formatFieldValue } from '../../../localization/formatFieldValue';

/** Lists the `values` of `fields` that a move to `targetGroup` removes. */
const MoveEntryDialog = ({ fields, values, targetGroup, ...dialogProps }) => {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const lines = fields
    .filter(field => field.id in values)
    .map(field =>
      t('entry.move.value', {
        label: field.label,
        value: formatFieldValue(field, values[field.id], formatters),
      }),
    );

  return (
    <ConfirmDialog
      title={t('entry.move.title', { name: targetGroup.name })}
      message={t('entry.move.message', { values: lines.join('\n') })}
      confirmTitle={t('entry.move.confirm')}
      {...dialogProps}
    />
  );
};

export default MoveEntryDialog;
