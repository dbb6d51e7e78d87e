import { replaceReflectionPhotos } from '../database/photoRepository';
import {
  deleteReflectionRow,
  findReflection,
  upsertReflections,
} from '../database/reflectionRepository';
import { AppError } from '../domain/AppError';
import { reflectionSchema } from '../domain/reflections';

const parseContent = content => {
  const { data, error } = reflectionSchema.safeParse(content);
  if (error) {
    const [{ path, message: code }] = error.issues;
    throw new AppError(code, `Reflection ${path} is invalid: ${code}`);
  }
  return data;
};

/** Updates the reflection `reflectionId` or, without one, adds one to `date`. */
export const saveReflection = async (
  { transaction, now, timeZone, createId },
  { reflectionId, date, text, photoIds },
) => {
  const content = parseContent({ text, photoIds });
  const reflection = reflectionId
    ? await findReflection(transaction, reflectionId)
    : { id: createId(), date, createdAt: now, timeZone };
  if (reflection === null) {
    throw new AppError(
      'REFLECTION_NOT_FOUND',
      `No reflection has the id ${reflectionId}`,
    );
  }

  await upsertReflections(transaction, [{ ...reflection, ...content }]);
  await replaceReflectionPhotos(transaction, reflection.id, photoIds);
};

/** The foreign key deletes the reflection's photos. */
export const deleteReflection = ({ transaction }, { reflectionId }) =>
  deleteReflectionRow(transaction, reflectionId);
