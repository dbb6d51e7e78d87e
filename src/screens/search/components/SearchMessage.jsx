import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { ScrollView } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import { useSearchScrollProps } from '../hooks/useSearchScrollProps';

const SearchMessage = ({ title, message }) => {
  const scrollProps = useSearchScrollProps();

  return (
    <ScrollView {...scrollProps}>
      <EmptyState icon={faMagnifyingGlass} title={title} message={message} />
    </ScrollView>
  );
};

export default SearchMessage;
