import {createAction} from '@reduxjs/toolkit';

/** Continues an interrupted restore without waiting for its automatic retry. */
export const resumeRestore = createAction('restore/resumeRestore');
