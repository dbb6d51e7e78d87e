import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import ReflectionItem from './ReflectionItem';

const ReflectionsCard = ({ date, reflections }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const openEditor = reflectionId =>
    navigation.navigate('ReflectionEditor', { date, reflectionId });

  return (
    <Card className="gap-3">
      <View className="-my-2.5 -mr-3 flex-row items-center justify-between">
        <AppText role="heading" variant="title" className="shrink">
          {t('reflection.listTitle')}
        </AppText>
        <Button
          title={t('common.add')}
          label={t('reflection.add')}
          icon={faPlus}
          variant="text"
          size="small"
          onPress={() => openEditor()}
        />
      </View>
      {reflections.length === 0 && (
        <AppText tone="muted">{t('reflection.empty')}</AppText>
      )}
      {reflections.map((reflection, index) => (
        <Fragment key={reflection.id}>
          {index > 0 && <Divider />}
          <ReflectionItem
            reflection={reflection}
            onPress={() => openEditor(reflection.id)}
          />
        </Fragment>
      ))}
    </Card>
  );
};

export default memo(ReflectionsCard);
