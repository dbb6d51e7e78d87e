import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/Button';
import FormField from '../../../components/FormField';
import FormSheet from '../../../components/FormSheet';

/** The frame and buttons of the sheet for an ItemEditor. */
const DraftItemSheet = ({
  title,
  editor,
  isDirty,
  removeHint,
  onSubmit,
  children,
}) => {
  const { t } = useTranslation();

  return (
    <FormSheet title={title} isDirty={isDirty} onClose={editor.closeEditor}>
      {children}
      <FormField hint={editor.isSaved && removeHint}>
        <View className="flex-row gap-2">
          {!editor.isNew && (
            <Button
              title={t('common.remove')}
              variant="secondary"
              className="flex-1"
              onPress={editor.removeItem}
            />
          )}
          <Button
            title={t(editor.isNew ? 'common.add' : 'common.done')}
            className="flex-1"
            onPress={onSubmit}
          />
        </View>
      </FormField>
    </FormSheet>
  );
};

export default DraftItemSheet;
