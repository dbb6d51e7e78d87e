import { groups } from 'd3-array';
import { useMemo } from 'react';
import ListCard from '../../../components/ListCard';
import Section from '../../../components/Section';
import { listMetrics } from '../../../domain/metrics/metricCatalog';
import { getSourceTitle } from '../metricTitles';
import CardList from './CardList';
import ChartSwitchRow from './ChartSwitchRow';

/** Returns a section for each built-in source and for each of the user's groups. */
const listSections = catalog =>
  groups(listMetrics(catalog), ({ source, group }) =>
    source === 'custom' ? `group:${group.id}` : source,
  ).map(([id, metrics]) => ({
    id,
    title: getSourceTitle(metrics[0]),
    metrics,
  }));

const renderSection = ({ title, metrics }) => (
  <Section title={title}>
    <ListCard>
      {metrics.map(metric => (
        <ChartSwitchRow key={metric.id} metric={metric} />
      ))}
    </ListCard>
  </Section>
);

const ChartVisibilityList = ({ catalog }) => {
  const sections = useMemo(() => listSections(catalog), [catalog]);
  return <CardList data={sections} renderCard={renderSection} />;
};

export default ChartVisibilityList;
