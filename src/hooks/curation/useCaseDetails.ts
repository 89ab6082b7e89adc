import { useCallback } from 'react';
import { call } from '../../api/call';
import { useFetched } from '../common/useFetched';

// A case's author can read its document, so what only moderators may know comes by call.

export const useFlaggedQuestion = (questionId: string) =>
  useFetched(useCallback(() => call('readFlaggedQuestion', { questionId }), [questionId]));

export const useReportedPerson = (reportId: string) =>
  useFetched(useCallback(() => call('readReportedPerson', { reportId }), [reportId]));
