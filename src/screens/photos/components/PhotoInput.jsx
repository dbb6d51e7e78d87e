const PhotoInput = ({ children }) => children;

export default PhotoInput;
