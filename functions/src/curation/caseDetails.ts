import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import type { FlaggedQuestion, ReportedPerson } from '../../../domain/curation/submissions';
import { reports } from '../friends/refs';
import { readQuestion } from '../learn/questionBank';
import { readAccount, readDisplayName } from '../shared/users';

export async function readFlaggedQuestion({
  questionId,
}: CheckedInput<'readFlaggedQuestion'>): Promise<FlaggedQuestion> {
  const { slug, correctIndex, wording } = await readQuestion(questionId);
  return { slug, correctIndex, options: wording.en.options, explanation: wording.en.explanation };
}

export async function readReportedPerson({
  reportId,
}: CheckedInput<'readReportedPerson'>): Promise<ReportedPerson> {
  const uid = (await reports.doc(reportId).get()).data()?.targetUserId;
  if (!uid) throw new Refusal('common.errors.notFound');
  const [name, account, upheld] = await Promise.all([
    readDisplayName(uid),
    readAccount(uid),
    reports.where('targetUserId', '==', uid).where('state', '==', 'approved').count().get(),
  ]);
  return { name, suspended: account?.suspended === true, upheld: upheld.data().count };
}
