import type {TFunction} from 'i18next';
import * as yup from 'yup';

import {NOTE_MAX_LENGTH} from '@bhunadi/common/src/limits';
import {createTypedTextSchema} from '@bhunadi/mobile/src/schemas/inputSchemas';

export const createNoteSchema = (
  t: TFunction,
): yup.Schema<{note: string | null}> =>
  yup.object({note: createTypedTextSchema(NOTE_MAX_LENGTH, t)});
