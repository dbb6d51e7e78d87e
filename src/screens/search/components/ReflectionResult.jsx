import { faFeather } from '@fortawesome/free-solid-svg-icons/faFeather';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import AppText from '../../../components/AppText';
import { useFormatters } from '../../../context/DeviceContext';
import i18n from '../../../localization/i18n';
import ResultCard from './ResultCard';

const ReflectionResult = ({ record: { id, date, text }, term }) => {
  const navigation = useNavigation();
  const dayName = useFormatters().formatRelativeDay(date, 'short');
  const title = i18n.t('reflection.title');

  return (
    <ResultCard
      label={`${dayName}, ${title}`}
      icon={faFeather}
      title={<AppText variant="label">{title}</AppText>}
      caption={dayName}
      texts={[text]}
      term={term}
      onPress={() =>
        navigation.navigate('ReflectionEditor', { date, reflectionId: id })
      }
    />
  );
};

export default memo(ReflectionResult);
