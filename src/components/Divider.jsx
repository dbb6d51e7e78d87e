import { View } from 'react-native';

const Divider = () => <View className="h-px bg-outline" />;

export default Divider;
