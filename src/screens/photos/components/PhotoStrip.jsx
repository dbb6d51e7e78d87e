import { useState } from 'react';
import { View } from 'react-native';
import PhotoThumbnail from './PhotoThumbnail';
import PhotoViewer from './PhotoViewer';

/** Thumbnails that open the viewer. Read-only without `onRemove(photoId)`. */
const PhotoStrip = ({ photoIds, onRemove }) => {
  const [viewedIndex, setViewedIndex] = useState(null);

  if (photoIds.length === 0) {
    return null;
  }

  return (
    <View className="-mr-2 -mt-2 flex-row flex-wrap">
      {photoIds.map((photoId, index) => (
        <PhotoThumbnail
          key={photoId}
          photoId={photoId}
          position={index + 1}
          onOpen={() => setViewedIndex(index)}
          onRemove={onRemove}
        />
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          index={viewedIndex}
          onIndexChange={setViewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
};

export default PhotoStrip;
