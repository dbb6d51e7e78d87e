import { useWindowDimensions, View } from 'react-native';
import AppText from './AppText';
import RingIllustration from './RingIllustration';

const MAX_ILLUSTRATION_SIZE = 230;

/** The illustration and heading of a full-screen message. */
const Hero = ({ icon, title, message, heightRatio = 0.26 }) => {
  const { height } = useWindowDimensions();

  return (
    <View className="gap-2 px-3">
      <RingIllustration
        icon={icon}
        size={Math.min(MAX_ILLUSTRATION_SIZE, Math.round(height * heightRatio))}
      />
      <AppText
        role="heading"
        variant="screenTitle"
        className="mt-5 text-center"
      >
        {title}
      </AppText>
      <AppText tone="secondary" className="text-center">
        {message}
      </AppText>
    </View>
  );
};

export default Hero;
