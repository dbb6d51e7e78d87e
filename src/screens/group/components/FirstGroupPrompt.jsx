const FirstGroupPrompt = () => null;

export default FirstGroupPrompt;
