import { faCity } from '@fortawesome/free-solid-svg-icons/faCity';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import DetailHeader from '../../components/DetailHeader';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import { setWeatherConfig } from '../../store/weatherConfig';
import { runWithErrorToast } from '../../utils/toasts';
import { searchCities } from '../../weather/searchCities';

const CitySearchScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();
  const cities = useMemo(() => searchCities(query), [query]);
  const emptyKey = query === '' ? 'citySearch.initial' : 'citySearch.noResults';

  const handleSelect = async ({ name, lat, lon }) => {
    const { isSuccess } = await runWithErrorToast(() =>
      dispatch(setWeatherConfig({ mode: 'city', cityName: name, lat, lon })),
    );
    if (isSuccess) {
      navigation.goBack();
    }
  };

  return (
    <Screen header={<DetailHeader title={t('citySearch.title')} />}>
      <TextField
        autoFocus
        isLabelHidden
        label={t('citySearch.label')}
        placeholder={t('citySearch.label')}
        leading={<Icon icon={faMagnifyingGlass} size={15} />}
        autoCorrect={false}
        returnKeyType="search"
        value={text}
        onChangeText={setText}
      />
      {cities.length === 0 ? (
        <EmptyState
          icon={faCity}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      ) : (
        <ListCard>
          {cities.map((city, index) => (
            <ListRow
              key={index}
              icon={faLocationDot}
              color="amber"
              title={city.name}
              subtitle={city.region}
              label={t('citySearch.result', city)}
              onPress={() => handleSelect(city)}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
};

export default CitySearchScreen;
