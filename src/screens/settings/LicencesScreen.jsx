import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import licences from '../../../assets/licences.json';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DetailHeader from '../../components/DetailHeader';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Sheet from '../../components/Sheet';
import { useBottomInset } from '../../hooks/useBottomInset';

const LicencesScreen = () => {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [openLicence, setOpenLicence] = useState(null);

  const handleClose = () => setOpenLicence(null);

  return (
    <Screen
      isScrollable={false}
      header={<DetailHeader title={t('about.licences')} />}
    >
      <FlashList
        data={licences}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            subtitle={item.identifier}
            onPress={() => setOpenLicence(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{
          paddingHorizontal: 20,
          paddingBottom: bottomInset,
        }}
      />
      {openLicence && (
        <Sheet title={openLicence.name} onClose={handleClose}>
          <AppText variant="caption" weight="regular" tone="secondary">
            {openLicence.text}
          </AppText>
          <Button
            title={t('common.done')}
            variant="secondary"
            onPress={handleClose}
          />
        </Sheet>
      )}
    </Screen>
  );
};

export default LicencesScreen;
