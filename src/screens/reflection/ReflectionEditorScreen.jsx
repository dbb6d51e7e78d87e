import ReflectionForm from './components/ReflectionForm';
import SavedReflectionForm from './components/SavedReflectionForm';

const ReflectionEditorScreen = ({ route }) => {
  const { date, reflectionId } = route.params;

  return reflectionId ? (
    <SavedReflectionForm reflectionId={reflectionId} />
  ) : (
    <ReflectionForm reflection={{ date, text: '', photoIds: [] }} />
  );
};

export default ReflectionEditorScreen;
