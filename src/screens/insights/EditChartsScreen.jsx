import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DetailHeader from '../../components/DetailHeader';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { useGetCatalogQuery } from '../../store/databaseApi';
import ChartOrderList from './components/ChartOrderList';
import ChartVisibilityList from './components/ChartVisibilityList';

const MODES = ['visibility', 'order'];
const SKELETON_HEIGHTS = [380, 320];

const EditChartsScreen = () => {
  const { t } = useTranslation();
  const catalogQuery = useGetCatalogQuery();
  const [mode, setMode] = useState('visibility');
  const showsList = catalogQuery.data !== undefined && !catalogQuery.isError;

  return (
    <Screen
      isScrollable={!showsList}
      header={
        <>
          <DetailHeader title={t('insights.editCharts')} />
          <View className="px-4 pb-2 pt-1">
            <SegmentedControl
              label={t('insights.editor.modeLabel')}
              options={MODES}
              getTitle={option => t(`insights.editor.modes.${option}`)}
              value={mode}
              onChange={setMode}
            />
          </View>
        </>
      }
    >
      <QueryContent queries={[catalogQuery]} skeletonHeights={SKELETON_HEIGHTS}>
        {catalog =>
          mode === 'visibility' ? (
            <ChartVisibilityList catalog={catalog} />
          ) : (
            <ChartOrderList
              catalog={catalog}
              onChoose={() => setMode('visibility')}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
};

export default EditChartsScreen;
