import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { saveGroup } from '../../../commands/saveGroup';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import QueryContent from '../../../components/QueryContent';
import { isArchived } from '../../../domain/catalogItems';
import { useCommand } from '../../../hooks/useCommand';
import { useGetCatalogQuery } from '../../../store/databaseApi';
import StarterGroupList from './StarterGroupList';

/** The content of Today while there is no active group. */
const FirstGroupPrompt = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalogQuery = useGetCatalogQuery();
  const runSaveGroup = useCommand(saveGroup);

  const handleOpenArchive = () =>
    navigation.navigate('SettingsTab', {
      screen: 'ArchivedItems',
      initial: false,
    });

  const renderPrompt = ({ groups }) => {
    const hasArchivedGroups = groups.some(isArchived);
    const key = hasArchivedGroups ? 'firstGroup.archived' : 'firstGroup.empty';

    return (
      <>
        <EmptyState title={t(`${key}.title`)} message={t(`${key}.message`)}>
          <View className="gap-2">
            <Button
              title={t('groupEditor.newTitle')}
              icon={faPlus}
              onPress={() => navigation.navigate('GroupEditor')}
            />
            {hasArchivedGroups && (
              <Button
                title={t('firstGroup.openArchive')}
                variant="secondary"
                onPress={handleOpenArchive}
              />
            )}
          </View>
        </EmptyState>
        <StarterGroupList groups={groups} onSelect={runSaveGroup} />
      </>
    );
  };

  return (
    <QueryContent queries={[catalogQuery]} skeletonHeights={[350, 260]}>
      {renderPrompt}
    </QueryContent>
  );
};

export default FirstGroupPrompt;
