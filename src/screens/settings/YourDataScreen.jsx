import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DetailHeader from '../../components/DetailHeader';
import EraseDialog from '../../components/EraseDialog';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import { useGetStorageSummaryQuery } from '../../store/storageApi';
import BackupSection from '../backup/components/BackupSection';
import NetworkLogRow from '../weather/components/NetworkLogRow';
import AppLockRow from './components/AppLockRow';
import StorageSummaryCard from './components/StorageSummaryCard';

const YourDataScreen = () => {
  const { t } = useTranslation();
  const summaryQuery = useGetStorageSummaryQuery();
  const showsNames = useSetting('showsNamesOnLockScreen');
  const updateSettings = useUpdateSettings();
  const [isErasing, setIsErasing] = useState(false);

  return (
    <Screen header={<DetailHeader title={t('yourData.title')} />}>
      <QueryContent queries={[summaryQuery]} skeletonHeights={[145]}>
        {summary => <StorageSummaryCard summary={summary} />}
      </QueryContent>
      <BackupSection />
      <Section title={t('yourData.network')}>
        <NetworkLogRow />
      </Section>
      <Section title={t('yourData.privacy')}>
        <ListCard>
          <AppLockRow />
          <SwitchRow
            icon={faEyeSlash}
            color="slate"
            title={t('yourData.names')}
            subtitle={t(showsNames ? 'yourData.namesOn' : 'yourData.namesOff')}
            isOn={showsNames}
            onChange={isOn => updateSettings({ showsNamesOnLockScreen: isOn })}
          />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          icon={faTrash}
          color="error"
          title={t('erase.action')}
          titleTone="error"
          trailing={null}
          onPress={() => setIsErasing(true)}
        />
      </ListCard>
      {isErasing && <EraseDialog onCancel={() => setIsErasing(false)} />}
    </Screen>
  );
};

export default YourDataScreen;
