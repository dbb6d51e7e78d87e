import { zodResolver } from '@hookform/resolvers/zod';
import { least } from 'd3-array';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { saveGroup } from '../../../commands/saveGroup';
import Button from '../../../components/Button';
import DeferredContent from '../../../components/DeferredContent';
import DetailHeader from '../../../components/DetailHeader';
import Screen from '../../../components/Screen';
import { ACCENT_COLORS } from '../../../constants/theme';
import { useServices } from '../../../context/ServicesContext';
import {
  createGroupDraft,
  EMPTY_GROUP_LISTS,
} from '../../../domain/groupDraft';
import {
  groupDraftSchema,
  parseGroupDraft,
} from '../../../domain/groupSchemas';
import { useCommand } from '../../../hooks/useCommand';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { runWithErrorToast } from '../../../utils/toasts';
import ActivitiesSection from './ActivitiesSection';
import FieldsSection from './FieldsSection';
import GroupIdentityCard from './GroupIdentityCard';
import GroupRemovalCard from './GroupRemovalCard';
import QuickActionsSection from './QuickActionsSection';
import StarterGroupList from './StarterGroupList';

const createBlankGroup = (id, groups) => ({
  ...EMPTY_GROUP_LISTS,
  id,
  name: '',
  icon: 'seedling',
  color: least(
    Object.values(ACCENT_COLORS).map(({ light }) => light),
    color => groups.filter(group => group.color === color).length,
  ),
});

const GroupForm = ({ title, catalog, groupId }) => {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const scrollViewRef = useRef(null);
  const runSaveGroup = useCommand(saveGroup);
  // Read once, because a deleted group leaves `catalog` before the screen closes.
  const [initialGroup] = useState(() =>
    groupId
      ? catalog.groupsById[groupId]
      : createBlankGroup(crypto.randomUUID(), catalog.groups),
  );
  const { control, formState, getValues, handleSubmit, reset } = useForm({
    defaultValues: createGroupDraft(initialGroup),
    mode: 'onChange',
    resolver: zodResolver(groupDraftSchema),
  });
  const color = useWatch({ control, name: 'color' });
  const { discardDialog, closeScreen } = useDiscardGuard(formState.isDirty);
  const sectionProps = { control, color, initialGroup };

  const handleValid = async draft => {
    const { isSuccess } = await runSaveGroup(draft);
    if (isSuccess) {
      closeScreen();
    }
  };

  const handleInvalid = errors => {
    if (errors.name) {
      scrollViewRef.current.scrollTo({ y: 0 });
    } else if (errors.quickActions?.message) {
      scrollViewRef.current.scrollToEnd();
      AccessibilityInfo.announceForAccessibility(errors.quickActions.message);
    } else {
      // An item from an imported backup has not passed the editor's sheets.
      runWithErrorToast(() => parseGroupDraft(getValues()));
    }
  };

  const handleSelectStarter = draft => {
    reset(draft, { keepDefaultValues: true });
    scrollViewRef.current.scrollTo({ y: 0 });
  };

  const header = (
    <DetailHeader title={title}>
      <Button
        title={t('common.save')}
        size="small"
        disabled={formState.isSubmitting}
        onPress={handleSubmit(handleValid, handleInvalid)}
      />
    </DetailHeader>
  );

  return (
    <Screen ref={scrollViewRef} header={header}>
      <GroupIdentityCard control={control} />
      <ActivitiesSection {...sectionProps} />
      <DeferredContent>
        <FieldsSection {...sectionProps} />
        <QuickActionsSection {...sectionProps} />
        {Boolean(groupId) && (
          <GroupRemovalCard
            group={initialGroup}
            hasUnsavedChanges={formState.isDirty}
            onRemoved={closeScreen}
          />
        )}
        {!groupId && !formState.isDirty && (
          <StarterGroupList
            groups={catalog.groups}
            onSelect={handleSelectStarter}
          />
        )}
      </DeferredContent>
      {discardDialog}
    </Screen>
  );
};

export default GroupForm;
