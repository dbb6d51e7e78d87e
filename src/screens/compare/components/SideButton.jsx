import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';

/**
 * The legend, total and picker of one side. Two share a row, unless they are
 * `isFullWidth`.
 */
const SideButton = ({ sideName, series, isFullWidth = false, onPress }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, totalText, tint, strokeProps } = series;

  return (
    <Touchable
      label={t('compare.sideLabel', { sideName, title, total: totalText })}
      className={`justify-between rounded-2xl px-3 py-2.5 ${isFullWidth ? 'flex-row items-center gap-3' : 'flex-1 gap-0.5'}`}
      style={{ backgroundColor: tint }}
      onPress={onPress}
    >
      <View className="shrink flex-row items-center gap-1.5">
        <View aria-hidden>
          <Svg width={14} height={4}>
            <Path d="M0,2H14" {...strokeProps} />
          </Svg>
        </View>
        <AppText
          variant={isFullWidth ? 'label' : 'caption'}
          tone={isFullWidth ? 'foreground' : 'secondary'}
          className="shrink"
        >
          {title}
        </AppText>
        <Icon
          icon={faChevronDown}
          size={10}
          color={colors.foregroundSecondary}
        />
      </View>
      <AppText
        variant={isFullWidth ? 'title' : 'headline'}
        isTabular
        className="shrink-0 py-px"
      >
        {totalText}
      </AppText>
    </Touchable>
  );
};

export default SideButton;
