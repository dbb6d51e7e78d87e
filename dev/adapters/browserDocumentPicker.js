import { createFakeDocumentPicker } from '../../test/fakes/fakeDocumentPicker';
import { selectFiles } from './selectFiles';

const downloadFile = ({ name, bytes }, type) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
};

/** The fake picker, connected to a file input and to downloads. */
export const createBrowserDocumentPicker = fileSystem => {
  const picker = createFakeDocumentPicker(fileSystem);

  return {
    ...picker,
    pickDocument: async () => {
      const [file = null] = await selectFiles();
      picker.state.document = file;
      return picker.pickDocument();
    },
    saveDocument: async file => {
      const isSaved = await picker.saveDocument(file);
      if (isSaved) {
        downloadFile(picker.state.savedDocuments.pop(), file.mimeType);
      }
      return isSaved;
    },
  };
};
