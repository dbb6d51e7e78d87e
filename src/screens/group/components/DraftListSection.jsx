import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import FormField from '../../../components/FormField';
import Icon from '../../../components/Icon';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import ReorderButtons from '../../../components/ReorderButtons';
import Section from '../../../components/Section';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import ReorderToggle from './ReorderToggle';

/**
 * Shows `list`, a result of `useDraftList`. `getRowProps(item)` returns the
 * props of the item's ListRow.
 */
const DraftListSection = ({
  title,
  addTitle,
  emptyHint,
  error,
  list,
  getRowProps,
  onAdd,
}) => {
  const { colors } = useTheme();
  const [isReordering, setIsReordering] = useState(false);
  const { items } = list;

  const renderRow = (item, index) => {
    const rowProps = getRowProps(item);
    if (!isReordering) {
      return (
        <ListRow
          key={item.id}
          {...rowProps}
          onPress={() => list.editItem(item)}
        />
      );
    }
    const reorderButtons = (
      <ReorderButtons
        name={rowProps.title}
        index={index}
        itemCount={items.length}
        onMove={list.reorderItems}
      />
    );
    return <ListRow key={item.id} {...rowProps} trailing={reorderButtons} />;
  };

  const reorderToggle = items.length > 1 && (
    <ReorderToggle
      listName={title}
      isReordering={isReordering}
      onChange={setIsReordering}
    />
  );

  return (
    <Section title={title} action={reorderToggle}>
      <ListCard>
        {items.map(renderRow)}
        {Boolean(error) && <FormField error={error} className="py-2.5" />}
        <Touchable
          label={addTitle}
          className="min-h-[48px] flex-row items-center gap-3 py-2.5"
          onPress={onAdd}
        >
          <View className="w-10 items-center">
            <Icon icon={faPlus} size={14} color={colors.primary} />
          </View>
          <View className="flex-1">
            <AppText variant="label" tone="primary">
              {addTitle}
            </AppText>
            {items.length === 0 && (
              <AppText variant="caption" tone="muted">
                {emptyHint}
              </AppText>
            )}
          </View>
        </Touchable>
      </ListCard>
    </Section>
  );
};

export default DraftListSection;
