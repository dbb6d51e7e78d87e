import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { useTranslation } from 'react-i18next';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { BUILT_IN_METRICS } from '../../../domain/metrics/builtInMetrics';

const FEATURES = [
  { name: 'linkedCharts', icon: faChartLine, color: 'blue' },
  { name: 'customCharts', icon: faLayerGroup, color: 'amber' },
  { name: 'compare', icon: faCodeCompare, color: 'violet' },
  { name: 'privacy', icon: faShieldHalved, color: 'green' },
];

const ProFeatureList = () => {
  const { t } = useTranslation();

  return (
    <Section
      title={t('purchase.featuresTitle')}
      footnote={t('purchase.featuresFootnote')}
    >
      <ListCard>
        {FEATURES.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            icon={icon}
            color={color}
            title={t(`purchase.features.${name}.title`, {
              chartCount: BUILT_IN_METRICS.length,
            })}
            subtitle={t(`purchase.features.${name}.message`)}
          />
        ))}
      </ListCard>
    </Section>
  );
};

export default ProFeatureList;
