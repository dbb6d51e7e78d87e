import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faCode } from '@fortawesome/free-solid-svg-icons/faCode';
import { useTranslation } from 'react-i18next';
import packageInfo from '../../../package.json';
import AppText from '../../components/AppText';
import DetailHeader from '../../components/DetailHeader';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { CREDIT_URLS } from '../../constants/creditUrls';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { runWithErrorToast } from '../../utils/toasts';

const AboutScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { colors } = useTheme();

  return (
    <Screen header={<DetailHeader title={t('about.title')} />}>
      <EmptyState title={t('about.appName')} message={t('about.description')}>
        <AppText variant="caption" tone="muted" className="text-center">
          {t('about.version', { version: packageInfo.version })}
        </AppText>
      </EmptyState>
      <ListCard>
        <ListRow
          icon={faCode}
          color="violet"
          title={t('about.licences')}
          subtitle={t('about.licencesHint')}
          onPress={() => navigation.navigate('Licences')}
        />
      </ListCard>
      <Section title={t('about.thanks')}>
        <ListCard>
          {Object.entries(CREDIT_URLS).map(([name, url]) => (
            <ListRow
              key={name}
              role="link"
              title={t(`about.credits.${name}.title`)}
              subtitle={t(`about.credits.${name}.subtitle`)}
              trailing={
                <Icon
                  icon={faArrowUpRightFromSquare}
                  size={13}
                  color={colors.foregroundMuted}
                />
              }
              onPress={() => runWithErrorToast(() => linking.openUrl(url))}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
};

export default AboutScreen;
