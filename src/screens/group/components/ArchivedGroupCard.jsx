import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import { GROUP_ICONS } from '../../../constants/groupIcons';
import { useTheme } from '../../../context/ThemeContext';
import { describeGroup } from '../itemSummaries';
import DeleteGroupDialog from './DeleteGroupDialog';
import RestoreButton from './RestoreButton';

const ArchivedGroupCard = ({ group }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const handleClose = () => setIsDialogOpen(false);

  return (
    <Notice
      icon={GROUP_ICONS[group.icon]}
      color={group.color}
      title={group.name}
      message={describeGroup(group)}
    >
      <RestoreButton type="group" id={group.id} name={group.name} />
      <IconButton
        icon={faTrash}
        iconColor={colors.error}
        variant="filled"
        label={t('archive.deleteLabel', { name: group.name })}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteGroupDialog
          group={group}
          onDeleted={handleClose}
          onCancel={handleClose}
        />
      )}
    </Notice>
  );
};

export default ArchivedGroupCard;
