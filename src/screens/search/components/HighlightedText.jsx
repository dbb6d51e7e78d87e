import AppText from '../../../components/AppText';

/** `excerpt` is a result of `getMatchExcerpt`. */
const HighlightedText = ({ excerpt, variant, ...textProps }) => (
  <AppText variant={variant} {...textProps}>
    {excerpt.before}
    {excerpt.match !== '' && (
      <AppText variant={variant} weight="bold" className="bg-primary/20">
        {excerpt.match}
      </AppText>
    )}
    {excerpt.after}
  </AppText>
);

export default HighlightedText;
