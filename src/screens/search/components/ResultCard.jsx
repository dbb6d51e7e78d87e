import { View } from 'react-native';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import Touchable from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { getMatchExcerpt } from '../../../domain/searchMatch';
import HighlightedText from './HighlightedText';

/** Its body is the first of `texts` that contains `term`, or else the first. */
const ResultCard = ({
  icon,
  color,
  title,
  caption,
  texts,
  term,
  ...touchableProps
}) => {
  const { elevations } = useTheme();
  const excerpts = texts.map(text => getMatchExcerpt(text, term));
  const body = excerpts.find(({ match }) => match !== '') ?? excerpts[0];

  return (
    <Touchable
      accessibilityHint={body && body.before + body.match + body.after}
      className="mb-2 flex-row gap-3 rounded-3xl bg-surface p-3.5"
      style={elevations.card}
      {...touchableProps}
    >
      <IconTile icon={icon} color={color} />
      <View className="flex-1">
        {title}
        <AppText variant="caption" tone="muted">
          {caption}
        </AppText>
        {body && (
          <HighlightedText
            excerpt={body}
            variant="body"
            tone="secondary"
            numberOfLines={3}
            className="mt-1"
          />
        )}
      </View>
    </Touchable>
  );
};

export default ResultCard;
