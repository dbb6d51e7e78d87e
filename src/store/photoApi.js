import { findPhoto } from '../database/photoRepository';
import { readPhotoFile } from '../photos/photoFiles';
import { defineExternalQuery, externalApi } from './externalApi';

const CACHE_SECONDS = 10;

/** A data URI keeps the decrypted photo off the disk. */
const readPhotoUri = async (services, photoId) => {
  const photo = await services.database.runTransaction(transaction =>
    findPhoto(transaction, photoId),
  );
  const jpeg = photo && (await readPhotoFile(services, photo.fileName));
  if (jpeg === null) {
    throw new Error(`Photo ${photoId} is missing or fails authentication`);
  }
  return `data:image/jpeg;base64,${services.crypto.encodeBase64(jpeg)}`;
};

export const { useGetPhotoUriQuery } = externalApi.injectEndpoints({
  endpoints: builder => ({
    // The content of a photo never changes, so nothing invalidates it.
    getPhotoUri: defineExternalQuery(builder, readPhotoUri, {
      providesTags: [],
      keepUnusedDataFor: CACHE_SECONDS,
    }),
  }),
});
