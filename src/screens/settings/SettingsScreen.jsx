import { faBoxArchive } from '@fortawesome/free-solid-svg-icons/faBoxArchive';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { faPenToSquare } from '@fortawesome/free-solid-svg-icons/faPenToSquare';
import { faScaleBalanced } from '@fortawesome/free-solid-svg-icons/faScaleBalanced';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useTranslation } from 'react-i18next';
import DeferredContent from '../../components/DeferredContent';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import SwitchRow from '../../components/SwitchRow';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import CalendarSettingsRow from '../calendar/components/CalendarSettingsRow';
import PurchaseSection from '../purchase/components/PurchaseSection';
import WeatherSettingsRow from '../weather/components/WeatherSettingsRow';

const APPEARANCES = ['system', 'light', 'dark'];

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const appearance = useSetting('appearance');
  const opensEntrySheet = useSetting('opensEntrySheet');
  const updateSettings = useUpdateSettings();

  return (
    <Screen
      hasTabBar
      header={
        <ScreenHeader
          caption={t('settings.caption')}
          title={t('tabs.settings')}
        />
      }
    >
      <ListCard>
        <ListRow
          icon={faShieldHalved}
          color="green"
          title={t('yourData.title')}
          subtitle={t('settings.yourDataHint')}
          onPress={() => navigation.navigate('YourData')}
        />
        <ListRow
          icon={faHand}
          color="blue"
          title={t('permissions.title')}
          subtitle={t('settings.permissionsHint')}
          onPress={() => navigation.navigate('Permissions')}
        />
      </ListCard>
      <PurchaseSection />
      <Section title={t('settings.appearance')}>
        <SegmentedControl
          label={t('settings.appearance')}
          options={APPEARANCES}
          getTitle={option => t(`settings.appearances.${option}`)}
          value={appearance}
          onChange={value => updateSettings({ appearance: value })}
        />
      </Section>
      <Section title={t('settings.logging')}>
        <ListCard>
          <SwitchRow
            icon={faPenToSquare}
            color="violet"
            title={t('settings.entrySheet')}
            subtitle={t(
              opensEntrySheet
                ? 'settings.entrySheetOn'
                : 'settings.entrySheetOff',
            )}
            isOn={opensEntrySheet}
            onChange={isOn => updateSettings({ opensEntrySheet: isOn })}
          />
          <ListRow
            icon={faBoxArchive}
            color="brown"
            title={t('settings.archivedItems')}
            subtitle={t('settings.archivedItemsHint')}
            onPress={() => navigation.navigate('ArchivedItems')}
          />
        </ListCard>
      </Section>
      <DeferredContent>
        <Section title={t('settings.sources')}>
          <ListCard>
            <CalendarSettingsRow />
            <WeatherSettingsRow />
          </ListCard>
        </Section>
        <Section title={t('about.appName')}>
          <ListCard>
            <ListRow
              icon={faScaleBalanced}
              color="slate"
              title={t('disclaimer.title')}
              onPress={() => navigation.navigate('Disclaimer')}
            />
            <ListRow
              icon={faCircleInfo}
              color="slate"
              title={t('about.title')}
              onPress={() => navigation.navigate('About')}
            />
          </ListCard>
        </Section>
      </DeferredContent>
    </Screen>
  );
};

export default SettingsScreen;
