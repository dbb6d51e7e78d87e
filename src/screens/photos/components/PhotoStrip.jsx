const PhotoStrip = () => null;

export default PhotoStrip;
