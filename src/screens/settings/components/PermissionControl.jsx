import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { usePermission } from '../../../hooks/usePermission';

/** Prompts for a permission, or shows its status and opens the system settings. */
const PermissionControl = ({ serviceName, name }) => {
  const { t } = useTranslation();
  const { query, status, requestAccess } = usePermission(serviceName);

  if (query.isError) {
    return (
      <Button
        title={t('common.retry')}
        variant="secondary"
        size="small"
        onPress={() => query.refetch()}
      />
    );
  }
  if (status === undefined) {
    return <View className="h-11 w-[72px] rounded-full bg-surfaceVariant" />;
  }
  if (status === 'unavailable') {
    return (
      <AppText
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={1.2}
        className="w-[72px] text-center"
      >
        {t('permissions.unavailable')}
      </AppText>
    );
  }

  return (
    <Button
      title={t(`permissions.statuses.${status}.title`)}
      label={t(`permissions.statuses.${status}.label`, { name })}
      icon={status === 'granted' ? faCheck : undefined}
      variant={status === 'undetermined' ? 'tonal' : 'secondary'}
      size="small"
      className="min-w-[72px]"
      onPress={requestAccess}
    />
  );
};

export default PermissionControl;
